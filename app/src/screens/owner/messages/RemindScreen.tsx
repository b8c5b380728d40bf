import { familyOf, previewReminders } from '@takhti/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Hero, Notice, Screen, SectionHeading, Stack, Text } from '../../../components';
import { Bubble } from '../../../components/messages/Bubble';
import { ReachPills } from '../../../components/messages/ReachPills';
import { useBook, useInstitute, useNow, useSaveOrTell } from '../../../hooks';
import { useFormat } from '../../../locales';
import { useParams, useStack } from '../../../navigation';

export function RemindScreen() {
  const { t } = useTranslation('messages');
  const params = useParams<'Remind'>();
  const { upiId } = useInstitute();
  const book = useBook();
  const format = useFormat();
  const now = useNow();
  const save = useSaveOrTell();
  const stack = useStack();
  const [busy, setBusy] = useState(false);

  const { studentId } = params;
  const student = book.students.get(studentId ?? '');
  const studentIds = useMemo(
    () => (studentId ? familyOf(book, student?.parentPhone ?? '').map(({ id }) => id) : undefined),
    [book, student, studentId],
  );
  const preview = useMemo(() => previewReminders(book, studentIds, now), [book, studentIds, now]);
  const { families, remindedToday } = preview;
  const heading = {
    title: t('remind.title'),
    subtitle: studentId ? student?.name : t('remind.everyone'),
    width: 'form',
  } as const;

  const goOnToSending = () => stack.replace('SendMessages', { ...params, kind: 'fee_reminder' });
  async function remind() {
    setBusy(true);
    if ((await save('reminders.send', { studentIds })).ok) goOnToSending();
    else setBusy(false);
  }

  if (!families) {
    return (
      <Screen {...heading}>
        {busy ? null : remindedToday ? (
          <EmptyState
            icon="notifications-outline"
            title={t('remind.already')}
            message={t('remind.alreadyHint')}
            action={{ label: t('remind.seeToday'), onPress: goOnToSending }}
          />
        ) : (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('remind.none')}
            message={t(studentId ? 'remind.noneInFamily' : 'remind.noneOverdue')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...heading}
      footer={
        <Button
          label={t('remind.action', { count: families })}
          icon="notifications"
          busy={busy}
          onPress={remind}
        />
      }
    >
      <Hero>
        <Stack gap={2}>
          <Text variant="capital" color="onSolidSoft">
            {t('remind.asking')}
          </Text>
          <Text variant="figure" color="onSolid">
            {format.money(preview.amount)}
          </Text>
          <Text color="onSolidSoft">{t('remind.from', { count: families })}</Text>
        </Stack>
      </Hero>
      <Stack gap="sm">
        <ReachPills reach={preview} />
        {families > 1 && <Text variant="caption">{t('remind.ownAmounts')}</Text>}
      </Stack>
      <Stack gap="sm">
        <SectionHeading title={t('sample')} tone="success" />
        <Bubble text={preview.sample} />
      </Stack>
      {remindedToday > 0 && <Notice message={t('remind.leftOut', { count: remindedToday })} />}
      {!upiId && (
        <Notice
          icon="qr-code"
          message={t('remind.noUpi')}
          action={{ label: t('remind.addUpi'), onPress: () => stack.navigate('InstituteForm') }}
        />
      )}
    </Screen>
  );
}
