import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { PagedQueryState, QueryState } from "../../lib/query";
import { createStyles, radii, SCREEN_MARGIN, spacing } from "../../theme";
import { Divider } from "./Card";
import { Column } from "./Layout";
import { QueryView } from "./QueryView";
import { ScrollContent, useRefreshControl, useScreenLayout } from "./Screen";
import { Section } from "./Section";
import { ListSkeleton } from "./Skeleton";

interface QueryListProps<T> {
  query: QueryState<T[]> | PagedQueryState<T>;
  renderItem: (item: T) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the list. A search field or filter belongs in the screen's `toolbar`. */
  header?: ReactNode;
  /** `rows` joins `ListRow`s into one card; `cards` spaces items that draw their own. */
  layout?: "rows" | "cards";
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: T) => string;
}

/** A virtualized list with every state, pull to refresh and paging. */
export function QueryList<T extends { id: string }>(props: QueryListProps<T>) {
  return (
    <QueryView query={props.query}>
      {(items) =>
        items.length > 0 ? (
          <ItemList {...props} items={items} />
        ) : (
          <ScrollContent onRefresh={props.query.refetch}>
            {props.header}
            {props.empty}
          </ScrollContent>
        )
      }
    </QueryView>
  );
}

function ItemList<T extends { id: string }>(props: QueryListProps<T> & { items: T[] }) {
  const { items, query, renderItem, header, layout = "rows", getSectionTitle } = props;
  const styles = useStyles();
  const { bottomPadding } = useScreenLayout();
  const refreshControl = useRefreshControl(query.refetch);
  const paging = "loadMore" in query && query.hasMore ? query : null;

  function renderEntry({ item, index }: { item: T; index: number }) {
    const title = getSectionTitle?.(item);
    const isInSection = (other?: T) => other !== undefined && getSectionTitle?.(other) === title;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    const rowStyle = [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
    return (
      <Column gap="md">
        {isFirst && title ? <Section title={title} /> : null}
        <View style={layout === "rows" ? rowStyle : styles.card}>
          {layout === "rows" && !isFirst && <Divider />}
          {renderItem(item)}
        </View>
      </Column>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderEntry}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={paging && <ListSkeleton isInline rowCount={1} />}
      onEndReached={paging?.loadMore}
      refreshControl={refreshControl}
      // Otherwise an item added at the top lands above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomPadding }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  card: { paddingBottom: spacing.md },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    marginBottom: spacing.md,
  },
}));
