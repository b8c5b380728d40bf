import { countMarks, type SheetLine } from '@takhti/domain';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { List, NoMatch, SEARCH_FROM, SearchBox, useSearch } from '../../../../components';
import { MarkCounters } from '../../../../components/classes/MarkCounters';
import { useTaps, type Taps } from '../../../../components/classes/sheetDraft';
import { TappableMarkRow } from './MarkRow';
import type { OpenSheet } from './openSheet';
import { SaveButton } from './SaveButton';
import { SheetFrame } from './SheetFrame';
import { MarkedBy, SheetNotes } from './SheetNotes';

function LiveCounters({ lines, taps }: { lines: SheetLine[]; taps: Taps }) {
  const tapped = useSyncExternalStore(taps.subscribe, taps.all);
  return (
    <MarkCounters
      large
      counts={countMarks(lines.flatMap(({ student, mark }) => tapped[student.id] ?? mark ?? []))}
    />
  );
}

export function EditableSheet({ sheet }: { sheet: OpenSheet }) {
  const { t } = useTranslation('classes');
  const { session, lines } = sheet;
  const taps = useTaps(session.id);
  const { box, matches } = useSearch();
  return (
    <SheetFrame
      sheet={sheet}
      scroll={false}
      toolbar={<LiveCounters lines={lines} taps={taps} />}
      footer={<SaveButton sheet={sheet} taps={taps} />}
    >
      <List
        data={lines.filter(({ student }) => matches(student.name))}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => <TappableMarkRow line={item} taps={taps} />}
        header={
          <>
            {(lines.length >= SEARCH_FROM || !!box.value) && (
              <SearchBox {...box} placeholder={t('sheet.search')} />
            )}
            <SheetNotes sheet={sheet} taps={taps} />
          </>
        }
        empty={<NoMatch />}
        footer={<MarkedBy sheet={sheet} />}
      />
    </SheetFrame>
  );
}
