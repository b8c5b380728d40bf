import { removeSkip, type Skip } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Remote, Text } from '../..';
import { useCommandForm, useSave } from '../../../hooks';
import { useFormat } from '../../../locales';
import { EffectPreview } from '../EffectPreview';
import { FormSheet, useSheetEnding, type SheetProps } from '../FormSheet';
import { useMonthHistory } from '../useMonthHistory';
import { usePreview } from '../usePreview';

export function UnskipSheet({ skip: { id: skipId, month }, ...sheet }: SheetProps & { skip: Skip }) {
  const { t } = useTranslation('fees');
  const format = useFormat();
  const history = useMonthHistory(month);
  const save = useSave();
  const preview = usePreview();
  const form = useCommandForm({
    schema: removeSkip.payload,
    defaultValues: { skipId, month },
    save: (values) => save('month.unskip', values),
    ...useSheetEnding(t('skip.undone'), sheet),
  });
  return (
    <FormSheet
      {...sheet}
      title={t('skip.undoFor', { month: format.month(month) })}
      form={form}
      action={t('skip.undo')}
    >
      <Text>{t('skip.undoExplain')}</Text>
      <Remote compact state={history}>
        {(book) => <EffectPreview outcome={preview(book, 'month.unskip', { skipId, month })} />}
      </Remote>
    </FormSheet>
  );
}
