import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCell } from './ListCell';
import { usePageInsets } from './page';

export interface ListProps<Item> extends FlashListProps<Item> {
  /** Scrolls with the rows. Its children stand 12 apart. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under the header when there are no rows. */
  empty?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

const RowGap = () => <View style={styles.gap} />;

// FlashList would otherwise hold on to the first visible row, and scroll when a filter puts rows above it.
const FROM_THE_TOP = { disabled: true };

/** A virtualised list for `<Screen scroll={false}>`. Rows are recycled, so they keep no state of their own. */
export function List<Item>({ header, footer, empty, ...rest }: ListProps<Item>) {
  return (
    <FlashList
      contentContainerStyle={usePageInsets()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty ? <View>{empty}</View> : null}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: 10 },
  header: { gap: 12, paddingBottom: 12 },
  footer: { gap: 12, paddingTop: 12 },
});
