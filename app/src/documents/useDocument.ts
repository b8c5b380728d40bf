import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components';
import { useServices } from '../services/ServicesProvider';
import { renderPage, type Page } from './page';

type Delivery = 'share' | 'print';

/** `share` and `print` show their own failure, and say whether the system took the document. */
export function useDocument() {
  const { t } = useTranslation('fees');
  const { documents } = useServices();
  const toast = useToast();
  const [busy, setBusy] = useState<Delivery | null>(null);

  const deliver = (delivery: Delivery) => async (page: Page) => {
    setBusy(delivery);
    try {
      const html = renderPage(page, await documents.fontCss(page.body.markup));
      await documents[delivery]({ name: page.name, orientation: page.orientation, html });
      return true;
    } catch {
      toast.error(t('document.failed'), { message: t('document.failedHint') });
      return false;
    } finally {
      setBusy(null);
    }
  };

  return { share: deliver('share'), print: deliver('print'), busy };
}
