import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { RecordKeyContext } from "../../hooks/useGuardedPress.js";
import { usePullToRefresh } from "../../hooks/usePullToRefresh.js";
import EmptyNotice from "../ui/EmptyNotice.js";
import Panel from "../ui/Panel.js";
import QueryView from "../ui/QueryView.js";
import NextPageButton from "./NextPageButton.js";
import RecordCell from "./RecordCell.js";

/**
 * A virtualized list of the array in `query.data`, with loading, error and empty states.
 * A paged query loads its next page at the end. `emptyProps` are the props of EmptyNotice.
 * `header` stays above the list, and `listHeader` scrolls with it.
 */
export default function RecordList({
  query,
  renderRecord,
  getKey = (record) => record.id,
  header,
  listHeader,
  emptyProps,
}) {
  const refreshProps = usePullToRefresh(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <>
      {header && <View style={styles.header}>{header}</View>}
      <FlashList
        data={query.data}
        keyExtractor={getKey}
        renderItem={({ item }) => (
          <Panel hasRows style={styles.record}>
            <RecordKeyContext value={getKey(item)}>{renderRecord(item)}</RecordKeyContext>
          </Panel>
        )}
        CellRendererComponent={RecordCell}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <QueryView query={query}>{() => emptyProps && <EmptyNotice {...emptyProps} />}</QueryView>
        }
        ListFooterComponent={<NextPageButton query={query} />}
        onEndReached={loadNextPage}
        // New records arrive at the top, where they must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: theme.spacing.tight,
    paddingTop: theme.spacing.gap,
    paddingBottom: 4,
    paddingHorizontal: theme.spacing.screen,
  },
  content: { paddingVertical: theme.spacing.gap, paddingHorizontal: theme.spacing.screen },
  record: { marginBottom: theme.spacing.tight, borderRadius: theme.radii.tile },
});
