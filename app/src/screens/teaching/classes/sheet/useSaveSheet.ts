import { sheetPayload, wouldAlert } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../../../components';
import type { Taps } from '../../../../components/classes/sheetDraft';
import { useSaveOrTell, useToday } from '../../../../hooks';
import { useFormat } from '../../../../locales';
import { useStack } from '../../../../navigation';
import { haptics } from '../../../../services/haptics';
import type { OpenSheet } from './openSheet';

/** Saves the sheet and leaves it, for its alerts if it made any. */
export function useSaveSheet({ book, session, lines }: OpenSheet, taps: Taps) {
  const { t } = useTranslation('classes');
  const format = useFormat();
  const today = useToday();
  const save = useSaveOrTell();
  const dialog = useDialog();
  const toast = useToast();
  const stack = useStack();
  const [busy, setBusy] = useState(false);

  const askToNotify = () =>
    dialog.choose({
      title: t('sheet.tellTitle'),
      message: t('sheet.tellMessage', { date: format.day(session.date, 'long') }),
      icon: 'chatbubbles',
      options: [
        { value: true, label: t('sheet.tell') },
        { value: false, label: t('sheet.quiet') },
      ],
    });

  async function submit() {
    const payload = sheetPayload(session, lines, taps.all());
    const alerts = wouldAlert(book, session, payload.marks);
    const notify = alerts && session.date < today ? await askToNotify() : session.date === today;
    if (notify === undefined) return;

    setBusy(true);
    if (!(await save('sheet.save', { ...payload, notify })).ok) return setBusy(false);
    taps.clear();
    haptics.success();
    toast.success(t('sheet.saved'));
    if (alerts && notify) stack.replace('SendMessages', { sourceId: session.id });
    else stack.goBack();
  }

  return { submit, busy };
}
