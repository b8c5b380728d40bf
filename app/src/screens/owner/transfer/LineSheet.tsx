import { readLine, type Cells, type ColumnRole, type JudgedLine } from '@takhti/domain';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InputModeOptions } from 'react-native';
import { BottomSheet, Button, Field, Input } from '../../../components';
import { useToday } from '../../../hooks';
import { useProblemText } from '../../../locales';
import { faultyCell } from './faultyCell';

const USUAL_CELLS: ColumnRole[] = [
  'name',
  'parentPhone',
  'parentName',
  'batch',
  'joinDate',
  'fee',
  'oldDues',
  'paid',
  'phone',
  'parentEmail',
];
const KEYPADS: Partial<Record<ColumnRole, InputModeOptions>> = {
  parentPhone: 'tel',
  phone: 'tel',
  parentEmail: 'email',
  fee: 'decimal',
  oldDues: 'decimal',
  paid: 'decimal',
};

interface LineSheetProps {
  line: JudgedLine;
  /** Gets only the cells that were changed. */
  onFix: (cells: Cells) => void;
  onClose: () => void;
}

/** A row's cells as they were typed, with the one at fault first. */
export function LineSheet({ line, onFix, onClose }: LineSheetProps) {
  const { t } = useTranslation('transfer');
  const today = useToday();
  const problemText = useProblemText();
  const [edits, setEdits] = useState<Cells>({});
  const [problem, setProblem] = useState(line.verdict === 'held' ? line.problem : undefined);
  const cells = { ...line.cells, ...edits };

  function apply() {
    const reading = readLine({ ...line, cells }, today);
    if ('code' in reading) return setProblem(reading);
    onFix(edits);
    onClose();
  }

  return (
    <BottomSheet
      title={t('line.row', { row: line.row })}
      subtitle={t('line.fileUntouched')}
      dirty={Object.keys(edits).length > 0}
      onClose={onClose}
      footer={<Button label={t('line.apply')} onPress={apply} />}
    >
      {uniq(compact([faultyCell(line), ...USUAL_CELLS])).map((role) => {
        const error = problem?.field === role ? problemText(problem) : undefined;
        return (
          <Field key={role} label={t(`role.${role}`)} error={error}>
            <Input
              aria-label={t(`role.${role}`)}
              invalid={!!error}
              inputMode={KEYPADS[role]}
              value={cells[role] ?? ''}
              onChangeText={(text) => setEdits({ ...edits, [role]: text })}
              onSubmitEditing={apply}
            />
          </Field>
        );
      })}
    </BottomSheet>
  );
}
