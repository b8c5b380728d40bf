import { formatPhone, type Id, type Listing } from '@takhti/domain';
import { difference, union, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, CheckRow, List, SectionHeading } from '..';
import { useBook, useToday } from '../../hooks';
import { Owed } from './Owed';

interface StudentChecklistProps {
  listings: readonly Listing[];
  chosen: readonly Id[];
  onChange: (studentIds: Id[]) => void;
  header?: ReactNode;
  empty: ReactNode;
}

export function StudentChecklist({ listings, chosen, onChange, header, empty }: StudentChecklistProps) {
  const { t } = useTranslation(['people', 'common']);
  const book = useBook();
  const today = useToday();
  const ticked = new Set(chosen);
  const shown = listings.map(({ student }) => student.id);
  const toggleAll = shown.every((id) => ticked.has(id))
    ? { label: t('untickAll'), onPress: () => onChange(difference(chosen, shown)) }
    : { label: t('tickAll'), onPress: () => onChange(union(chosen, shown)) };
  return (
    <List
      data={listings}
      keyExtractor={({ student }) => student.id}
      empty={empty}
      header={
        shown.length > 0 && (
          <>
            {header}
            <SectionHeading title={t('common:chosenCount', { count: chosen.length })} action={toggleAll} />
          </>
        )
      }
      renderItem={({ item: { student } }) => (
        <Card flush>
          <CheckRow
            label={student.name}
            hint={formatPhone(student.parentPhone)}
            leading={<Avatar name={student.name} size={40} />}
            trailing={<Owed book={book} studentId={student.id} today={today} />}
            value={ticked.has(student.id)}
            onChange={() => onChange(xor(chosen, [student.id]))}
          />
        </Card>
      )}
    />
  );
}
