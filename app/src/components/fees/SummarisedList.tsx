import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { List, Row, Stack, useLayout, usePageInsets } from '..';
import type { ListProps } from '../List';
import { PageInsetsContext } from '../page';

// Room for the cards' shadows inside each scroller.
const BLEED = 8;

/** A list under its summary on a phone, and beside it on a wide page. */
export function SummarisedList<Item>({ summary, header, ...list }: ListProps<Item> & { summary: ReactNode }) {
  const page = usePageInsets();
  const column = useMemo(() => ({ ...page, paddingHorizontal: BLEED }), [page]);
  if (!useLayout().wide)
    return (
      <List
        {...list}
        header={
          <>
            {summary}
            {header}
          </>
        }
      />
    );
  return (
    <Row grow align="stretch" style={{ paddingHorizontal: page.paddingHorizontal - BLEED }}>
      <ScrollView style={styles.summary} contentContainerStyle={column}>
        <Stack>{summary}</Stack>
      </ScrollView>
      <Stack grow>
        <PageInsetsContext value={column}>
          <List {...list} header={header} />
        </PageInsetsContext>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 0, width: '44%' } });
