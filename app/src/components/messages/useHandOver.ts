import { asSent, joinTexts, writePassages, type Bundle } from '@takhti/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBook, useSaveOrTell } from '../../hooks';
import { copyText, openSms, openWhatsAppOrSms } from '../../services/handOver';
import { useServices } from '../../services/ServicesProvider';
import type { Links } from '../../services/types';
import { useToast } from '..';

export type Way = 'whatsapp' | 'sms' | 'copy';

/** Gives the way that the text did leave by, if any. */
async function leaveBy(way: Way, links: Links, phone: string, text: string): Promise<Way | null> {
  if (way === 'whatsapp') return openWhatsAppOrSms(links, phone, text);
  if (way === 'copy') return (await copyText(text)) ? way : null;
  await openSms(links, phone, text);
  return way;
}

export function useHandOver() {
  const { t } = useTranslation('messages');
  const { links } = useServices();
  const book = useBook();
  const save = useSaveOrTell();
  const toast = useToast();
  const underWay = useRef(false);
  const [fellBack, setFellBack] = useState(false);

  async function send({ messages }: Bundle, way: Way = 'whatsapp') {
    // A double tap must not open the same chat twice.
    if (underWay.current) return;
    underWay.current = true;
    const passages = writePassages(book, messages);
    const text = joinTexts(passages.map((passage) => passage.text));
    const left = await leaveBy(way, links, messages[0].to, text).catch(() => null);
    if (left) {
      setFellBack(left !== way);
      await save('message.handOver', {
        status: left === 'whatsapp' ? 'sent' : 'opened',
        passages: asSent(passages),
      });
      if (left === 'copy') toast.success(t('done.copied'));
    } else {
      toast.error(t('notOpened.title'), { message: t('notOpened.message') });
    }
    underWay.current = false;
  }

  /** `fellBack` says that the last hand-over opened SMS for want of WhatsApp. */
  return { send, fellBack };
}

export type Send = ReturnType<typeof useHandOver>['send'];
