import { isNewLine, monthOf } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow, Field, FieldError, MultiSelect, Stack, Text } from '../../../components';
import { useToday } from '../../../hooks';
import { useFormat } from '../../../locales';
import type { Preview } from './usePreview';

export function PaidQuestion({
  preview: { lines, paid, setPaid },
  insist,
}: {
  preview: Preview;
  insist: boolean;
}) {
  const { t } = useTranslation('transfer');
  const question = t('paid.question', { month: useFormat().month(monthOf(useToday())) });
  const exceptLabel = t(paid?.mostHave ? 'paid.exceptUnpaid' : 'paid.exceptPaid');
  return (
    <Card>
      <Text variant="subheading">{question}</Text>
      <Text variant="caption">{t('paid.why')}</Text>
      <Stack gap={0} role="radiogroup" aria-label={question}>
        {[false, true].map((mostHave) => (
          <CheckRow
            radio
            flush
            key={String(mostHave)}
            label={t(mostHave ? 'paid.yes' : 'paid.no')}
            value={paid?.mostHave === mostHave}
            onChange={() => setPaid({ mostHave, except: [] })}
          />
        ))}
      </Stack>
      {paid ? (
        <Field label={exceptLabel} optional>
          <MultiSelect
            label={exceptLabel}
            placeholder={t('paid.nobody')}
            options={lines
              .filter(isNewLine)
              .map(({ key, entry }) => ({ value: key, label: entry.name, hint: entry.batch ?? undefined }))}
            value={paid.except}
            onChange={(except) => setPaid({ ...paid, except })}
          />
        </Field>
      ) : (
        insist && <FieldError message={t('paid.unanswered')} />
      )}
    </Card>
  );
}
