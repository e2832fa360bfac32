import type {ReactElement, ReactNode, Ref} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {WifiOff} from '../../components/icons';
import {Column} from '../../components/layout';
import {LoadState, Skeleton} from '../../components/LoadState';
import {Notice} from '../../components/Notice';
import {useScrollContentStyle} from '../../components/Screen';
import type {PagedItems} from '../../hooks/useLiveList';

interface ListStatusProps {
  list: PagedItems<unknown>;
  emptyState?: EmptyStateProps;
}

/** What follows a list's rows: its loading, failed or empty state, or "Show more". */
export const ListStatus = ({list, emptyState}: ListStatusProps): ReactNode => {
  const {items, status, hasMore, loadMore, retry} = list;
  if (status === 'loaded') {
    return hasMore ? (
      <Button tone="soft" size="small" label="Show more" onPress={loadMore} />
    ) : (
      items.length === 0 && emptyState && <EmptyState {...emptyState} />
    );
  }
  if (items.length === 0) {
    return <LoadState status={status} onRetry={retry} />;
  }
  return status === 'loading' ? (
    <Skeleton rowCount={1} />
  ) : (
    <Notice
      tone="muted"
      icon={WifiOff}
      message="Can’t load more right now."
      action={{label: 'Try again', onPress: retry}}
    />
  );
};

interface PagedListProps<Item>
  extends Pick<FlatListProps<Item>, 'onScroll' | 'ItemSeparatorComponent'> {
  ref?: Ref<FlatList<Item>>;
  list: PagedItems<Item>;
  emptyState: EmptyStateProps;
  header?: ReactNode;
  footer?: ReactNode;
  gap?: number;
  renderItem(item: Item, index: number): ReactElement;
}

/** A virtualised list that fills a screen and loads its next page near the end. */
export const PagedList = <Item extends {id: string}>({
  list,
  emptyState,
  header,
  footer,
  gap = 10,
  renderItem,
  ...listProps
}: PagedListProps<Item>): ReactElement => (
  <FlatList
    {...listProps}
    data={list.items}
    renderItem={({item, index}) => renderItem(item, index)}
    ListHeaderComponent={header ? <Column gap={12}>{header}</Column> : null}
    ListFooterComponent={
      <Column gap={10}>
        <ListStatus list={list} emptyState={emptyState} />
        {footer}
      </Column>
    }
    onEndReached={list.loadMore}
    onEndReachedThreshold={0.3}
    windowSize={7}
    scrollEventThrottle={100}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useScrollContentStyle('form', gap)}
  />
);
