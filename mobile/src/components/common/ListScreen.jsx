import { memo } from 'react';
import { FlatList } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useRefresh } from '../../hooks/useRefresh.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Column } from './Layout.jsx';
import { QueryStatus } from './QueryStatus.jsx';
import { ScreenFrame, screenStyles } from './Screen.jsx';
import { SectionTitle } from './SectionTitle.jsx';

/** Returns `items` led by a heading item, or nothing when there are none. */
export function buildSection(sectionTitle, items) {
  return items.length > 0 ? [{ id: `section:${sectionTitle}`, sectionTitle }, ...items] : [];
}

const ListItem = memo(function ListItem({ item, renderItem }) {
  return item.sectionTitle ? <SectionTitle>{item.sectionTitle}</SectionTitle> : renderItem(item);
});

/**
 * A virtualised page of `items`, each with an `id`. Until `query` has data it shows the query's status,
 * and with no items it shows an EmptyState built from `emptyState`. Pulling down syncs, or calls `onRefresh`.
 */
export function ListScreen({
  query,
  items = query.data ?? [],
  renderItem,
  listHeader,
  listFooter,
  emptyState,
  onRefresh,
  onEndReached,
  listRef,
  ...frameProps
}) {
  const { sync } = useServices();
  const refreshControl = useRefresh(onRefresh ?? sync.pullNow);
  const isPending = query && query.data === undefined;
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        ref={listRef}
        tabIndex={0}
        data={items}
        renderItem={({ item }) => <ListItem item={item} renderItem={renderItem} />}
        keyExtractor={(item) => String(item.id)}
        ListHeaderComponent={listHeader ? <Column>{listHeader}</Column> : null}
        ListFooterComponent={listFooter || null}
        ListEmptyComponent={
          isPending ? <QueryStatus query={query} /> : emptyState && <EmptyState {...emptyState} />
        }
        contentContainerStyle={screenStyles.content}
        refreshControl={refreshControl}
        onEndReached={onEndReached}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
    </ScreenFrame>
  );
}
