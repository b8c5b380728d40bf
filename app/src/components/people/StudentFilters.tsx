import { DUES_FILTERS, type StudentFilter } from '@takhti/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Select } from '..';
import { useActor } from '../../hooks';
import { BatchFilter } from './BatchFilter';

interface StudentFiltersProps {
  value: StudentFilter;
  onChange: (filter: StudentFilter) => void;
}

/** An archived student is in no batch, so each of those two filters clears the other. */
export const StudentFilters = memo(function StudentFilters({ value, onChange }: StudentFiltersProps) {
  const { t } = useTranslation(['people', 'common']);
  const owner = useActor().role === 'owner';
  const { archived, batchId = null, dues = null } = value;
  return (
    <ChipRow label={t('students.filters')}>
      <BatchFilter value={batchId} onChange={(chosen) => onChange({ dues, batchId: chosen })} />
      {owner && (
        <>
          <Select
            chip
            label={t('students.dues.label')}
            options={[null, ...DUES_FILTERS].map((it) => ({
              value: it,
              label: t(`students.dues.${it ?? 'any'}`),
            }))}
            value={dues}
            onChange={(chosen) => onChange({ ...value, dues: chosen })}
          />
          <Chip
            role="checkbox"
            label={t('common:archived')}
            selected={archived}
            onPress={() => onChange({ dues, archived: !archived })}
          />
        </>
      )}
    </ChipRow>
  );
});
