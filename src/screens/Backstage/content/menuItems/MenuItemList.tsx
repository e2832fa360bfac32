import {useMutation} from '@tanstack/react-query';
import {useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {
  MENU_SECTION_LABELS,
  planMenuMove,
} from '../../../../../domain/catalogue/menu';
import {matchesSearch} from '../../../../../domain/catalogue/search';
import type {MenuItem} from '../../../../../domain/catalogue/types';
import {formatMoney} from '../../../../../domain/money';
import {joinDetails} from '../../../../../domain/text';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {IconButton} from '../../../../components/IconButton';
import {
  ArrowDown,
  ArrowUp,
  ArrowUpDown,
  Check,
} from '../../../../components/icons';
import {Column, layoutStyles} from '../../../../components/layout';
import {ListRow} from '../../../../components/ListRow';
import {SectionHeading} from '../../../../components/SectionHeading';
import {Switch} from '../../../../components/Switch';
import {showErrorToast} from '../../../../components/Toast';
import {useRuntime} from '../../../../context/RuntimeContext';
import {useCatalogue, useVenue} from '../../../../hooks/useCatalogue';
import {useIsCacheOutdated} from '../../../../hooks/useConnection';
import {useCachedList} from '../../../../hooks/useContent';
import {ContentList, type ListProps, type RowProps} from '../ContentList';

const MenuItemRow: FC<RowProps & {item: MenuItem; isReordering: boolean}> = ({
  item,
  isReordering,
  isSelected,
  onPress,
}) => {
  const {api} = useRuntime();
  const sectionItems = useCatalogue(catalogue => catalogue.menuItems).filter(
    ({section}) => section === item.section,
  );
  const isCacheOutdated = useIsCacheOutdated();

  const change = useMutation({
    mutationFn: async (changedItems: MenuItem[]) => {
      for (const {id, version, ...fields} of changedItems) {
        await api.call('saveContent', {kind: 'menuItems', id, version, fields});
      }
    },
    onError: error => showErrorToast(`Couldn’t change ${item.name}`, error),
  });
  // A second change must wait for the cache, or it would send a stale version.
  const isAwaitingSync =
    change.isSuccess &&
    !isCacheOutdated &&
    change.variables.some(
      ({id, version}) => id === item.id && version === item.version,
    );
  const isBusy = change.isPending || isAwaitingSync;

  const getMoveProps = (offset: -1 | 1) => ({
    disabled: isBusy || !sectionItems[sectionItems.indexOf(item) + offset],
    onPress: () => change.mutate(planMenuMove(sectionItems, item, offset)),
  });

  return (
    <Card isSelected={isSelected} style={styles.row}>
      <ListRow
        variant="flat"
        style={layoutStyles.fill}
        title={item.name}
        subtitle={joinDetails([
          formatMoney(item.priceCents, useVenue().currency),
          !item.available && 'Sold out',
        ])}
        trailing={false}
        onPress={onPress}
      />
      {isReordering ? (
        <>
          <IconButton
            tone="neutral"
            icon={ArrowUp}
            label={`Move ${item.name} up`}
            {...getMoveProps(-1)}
          />
          <IconButton
            tone="neutral"
            icon={ArrowDown}
            label={`Move ${item.name} down`}
            {...getMoveProps(1)}
          />
        </>
      ) : (
        <Switch
          label={`${item.name} available`}
          value={item.available}
          isLoading={isBusy}
          onChange={available => change.mutate([{...item, available}])}
        />
      )}
    </Card>
  );
};

export const MenuItemList: FC<ListProps> = props => {
  const [query, setQuery] = useState('');
  const [isReordering, setIsReordering] = useState(false);
  const items = useCatalogue(catalogue => catalogue.menuItems).filter(item =>
    matchesSearch(item.name, query),
  );

  return (
    <ContentList
      {...props}
      kind="menuItems"
      list={useCachedList(items)}
      query={query}
      onChangeQuery={setQuery}
      controls={
        (items.length > 1 || isReordering) && (
          <Button
            size="small"
            tone="soft"
            icon={isReordering ? Check : ArrowUpDown}
            label={isReordering ? 'Done' : 'Reorder'}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
      renderRow={(item, rowProps) => (
        <Column gap={10}>
          {items.find(({section}) => section === item.section) === item && (
            <SectionHeading title={MENU_SECTION_LABELS[item.section]} />
          )}
          <MenuItemRow {...rowProps} item={item} isReordering={isReordering} />
        </Column>
      )}
    />
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 4},
});
