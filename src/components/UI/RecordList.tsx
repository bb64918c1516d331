import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListPaneContext } from '../../hooks/useSplitView';
import { cornerRadius, space } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { createStyleHook } from '../../theme/theme';
import { ListCell } from './ListCell';
import { RowSeparator } from './RowGroup';
import { SectionTitle, type SectionTitleProps } from './Section';
import { useRefreshControl } from './useRefreshControl';

export interface ListSection<Item> extends Partial<SectionTitleProps> {
  key: string;
  items: readonly Item[];
}

export interface RecordListProps<Item> {
  /** A section without items is left out. */
  sections: readonly ListSection<Item>[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** `rows` joins a section's items in one card; `cards` leaves each item to draw its own. */
  variant?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below the header when no section has items. */
  empty?: ReactNode;
  onEndReached?(): void;
  onRefresh?(): Promise<unknown>;
  onScroll?: FlashListProps<unknown>['onScroll'];
}

type Entry<Item> =
  | { type: 'title'; key: string; titleProps: SectionTitleProps }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function listEntries<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
): Entry<Item>[] {
  return sections.flatMap(({ key, items, title, detail, action }) => {
    const entries = items.map((item, index): Entry<Item> => ({
      type: 'item',
      key: `${key}:${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && entries.length > 0
      ? [{ type: 'title', key, titleProps: { title, detail, action } }, ...entries]
      : entries;
  });
}

/** The virtualized list of every screen. It is the screen's scroll view: put other content in `header`. */
export function RecordList<Item>({
  sections,
  getKey,
  renderItem,
  variant = 'rows',
  header,
  footer,
  empty,
  onEndReached,
  onRefresh,
  onScroll,
}: RecordListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const entries = listEntries(sections, getKey);
  const isEmptyPage = entries.length === 0 && !header;
  const selectedId = useContext(ListPaneContext)?.selectedId;

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    if (entry.type === 'title') return <SectionTitle {...entry.titleProps} />;
    const highlight = selectedId !== undefined && getKey(entry.item).includes(selectedId) && (
      <View style={[StyleSheet.absoluteFill, styles.selection]} />
    );
    if (variant === 'cards') return <View style={styles.spaced}>{renderItem(entry.item)}</View>;
    return (
      <View style={entry.isLast && styles.spaced}>
        <View style={[styles.cell, entry.isFirst && styles.firstCell, entry.isLast && styles.lastCell]}>
          {!entry.isFirst && <RowSeparator />}
          {renderItem(entry.item)}
          {highlight}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <View style={[styles.block, styles.spaced]}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={
        empty ? <View style={[styles.spaced, isEmptyPage && styles.fill]}>{empty}</View> : null
      }
      contentContainerStyle={[styles.content, isEmptyPage && styles.fill]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScroll={onScroll}
      refreshControl={refreshControl}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  block: { gap: space.md },
  fill: { flexGrow: 1 },
  selection: { pointerEvents: 'none', backgroundColor: tintColor(palette.text, 0.06) },
  spaced: { paddingBottom: space.md },
  cell: {
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: cornerRadius.card,
    borderTopRightRadius: cornerRadius.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
}));
