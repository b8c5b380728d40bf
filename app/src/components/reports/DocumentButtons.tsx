import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Row } from '..';
import type { Page } from '../../documents/page';
import { useDocument } from '../../documents/useDocument';

export function DocumentButtons({ build }: { build: () => Page }) {
  const { t } = useTranslation('reports');
  const { share, print, busy } = useDocument();
  // A browser makes its PDF in the print dialog.
  const printLabel = t(Platform.OS === 'web' ? 'pdf' : 'print');
  return (
    <Row>
      <Button
        variant="secondary"
        icon="print-outline"
        label={printLabel}
        busy={busy === 'print'}
        onPress={() => print(build())}
      />
      <Button grow label={t('downloadShare')} busy={busy === 'share'} onPress={() => share(build())} />
    </Row>
  );
}
