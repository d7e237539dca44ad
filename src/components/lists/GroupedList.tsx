import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { useContentPadding } from '../layout/useContentPadding';
import { Divider } from './Divider';

type Entry<Item> =
  | { type: 'title'; key: string; items: readonly Item[] }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> {
  /** Items by group key, in display order. Keep the reference stable between renders. */
  groups: ReadonlyMap<string, readonly Item[]>;
  header?: ReactNode;
  emptyState: ReactNode;
  renderTitle(groupKey: string, items: readonly Item[]): ReactNode;
  renderRow(item: Item): ReactNode;
}

function flattenGroups<Item extends { id: string }>(
  groups: GroupedListProps<Item>['groups'],
): Entry<Item>[] {
  const entries: Entry<Item>[] = [];
  groups.forEach((items, key) => {
    entries.push({ type: 'title', key, items });
    items.forEach((item, index) =>
      entries.push({
        type: 'row',
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      }),
    );
  });
  return entries;
}

/** A virtualized list that draws each group as a title and a card of rows. */
export function GroupedList<Item extends { id: string }>({
  groups,
  header,
  emptyState,
  renderTitle,
  renderRow,
}: GroupedListProps<Item>): ReactNode {
  const padding = useContentPadding();
  const styles = useStyles();
  const entries = useMemo(() => flattenGroups(groups), [groups]);

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a record added at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<>{emptyState}</>}
      renderItem={({ item: entry }) =>
        entry.type === 'title' ? (
          <View style={styles.title}>{renderTitle(entry.key, entry.items)}</View>
        ) : (
          <View
            style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}
          >
            {!entry.isFirst && <Divider isInset />}
            {renderRow(entry.item)}
          </View>
        )
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  title: { paddingBottom: 10 },
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: SHADOWS.cardBottom,
  },
}));
