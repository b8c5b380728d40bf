import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, List, Notice, Screen } from '../../components';
import { OutboxRow } from '../../components/sync';
import { useAttention, useTell } from '../../hooks';
import { idOf, selectStranded } from '../../store';

/** Shows work that can no longer be synced, once, before it is wiped. */
export function StrandedScreen() {
  const { t } = useTranslation('account');
  const tell = useTell();
  const { dismiss } = useAttention();
  const items = useSelector(selectStranded);
  const wipe = async () => tell(await dismiss(...items.map(idOf)));
  return (
    <Screen
      title={t('stranded.title')}
      scroll={false}
      width="form"
      footer={<Button label={t('stranded.action')} variant="danger" onPress={wipe} />}
    >
      <List
        data={items}
        keyExtractor={idOf}
        header={<Notice tone="warning" message={t('stranded.message')} />}
        renderItem={({ item }) => <OutboxRow item={item} />}
      />
    </Screen>
  );
}
