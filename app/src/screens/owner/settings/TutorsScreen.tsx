import { memberName, type Member } from '@takhti/domain';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Screen, SectionHeading, Stack } from '../../../components';
import { InviteSheet } from '../../../components/settings/InviteSheet';
import { MemberRow } from '../../../components/settings/MemberRow';
import { MemberSheet } from '../../../components/settings/MemberSheet';
import { useBook } from '../../../hooks';

export function TutorsScreen() {
  const { t } = useTranslation('people');
  const [inviting, setInviting] = useState(false);
  const [opened, setOpened] = useState<Member>();
  const members = sortBy(
    [...useBook().members.values()].filter(({ status }) => status !== 'removed'),
    ['status', 'role', memberName],
  );
  return (
    <Screen
      title={t('staff.title')}
      width="form"
      scroll={false}
      footer={
        <Button icon="person-add-outline" label={t('staff.invite')} onPress={() => setInviting(true)} />
      }
    >
      <List
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Stack gap="sm">
            {item.status !== members[index - 1]?.status && (
              <SectionHeading
                title={t(item.status === 'invited' ? 'staff.pending' : 'staff.active')}
                tone={item.status === 'invited' ? 'warning' : 'primary'}
              />
            )}
            <MemberRow member={item} onPress={() => setOpened(item)} />
          </Stack>
        )}
        footer={
          members.length === 1 && (
            <EmptyState compact icon="school-outline" title={t('staff.none')} message={t('staff.noneHint')} />
          )
        }
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {opened && <MemberSheet member={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
