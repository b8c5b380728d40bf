import { byName, memberName, type Member } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, IconSquare, ListRow, Pill, Row, useToast } from '..';
import { useActor, useBook, useInstitute, useServices } from '../../hooks';
import { shareText } from '../../services/handOver';

const MOST_NAMED = 4;

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const { t } = useTranslation('people');
  const toast = useToast();
  const { links, apiUrl } = useServices();
  const institute = useInstitute().name;
  const self = useActor().memberId === member.id;
  const batches = [...useBook().batches.values()]
    .filter(({ archived, tutorIds }) => !archived && tutorIds.includes(member.id))
    .sort(byName);
  const name = memberName(member);
  const invited = member.status === 'invited';
  const share = () =>
    shareText(
      links,
      t('staff.inviteText', { institute, email: member.email, address: `${apiUrl}/app/` }),
    ).catch(() => toast.error(t('staff.cannotShare')));

  return (
    <ListRow
      title={self ? t('staff.you', { name }) : name}
      subtitle={invited ? t('staff.waiting') : member.email}
      leading={
        invited ? <IconSquare icon="mail-unread-outline" tone="warning" size={46} /> : <Avatar name={name} />
      }
      footer={
        invited && (
          <Button
            small
            variant="secondary"
            icon="share-social-outline"
            label={t('staff.share')}
            onPress={share}
          />
        )
      }
      onPress={onPress}
    >
      <Row gap="xs" wrap>
        <Pill tone={member.role === 'owner' ? 'violet' : 'info'} label={t(`roles.${member.role}`)} />
        {batches.slice(0, MOST_NAMED).map((batch) => (
          <Pill key={batch.id} label={batch.name} />
        ))}
        {batches.length > MOST_NAMED && <Pill label={`+${batches.length - MOST_NAMED}`} />}
        {!batches.length && member.role === 'tutor' && <Pill tone="warning" label={t('staff.unassigned')} />}
      </Row>
    </ListRow>
  );
}
