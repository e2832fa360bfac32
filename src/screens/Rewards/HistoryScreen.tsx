import {useStore} from 'zustand';
import {queryMemberTxns} from '../../../domain/queries';
import {Divider} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {Coins, QrGlyph} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import {useLiveList} from '../../hooks/useLiveList';
import type {StackScreen} from '../../navigation/routes';
import {PagedList} from '../shared/PagedList';
import {TxnRow} from '../shared/TxnRow';

export const HistoryScreen: StackScreen<'History'> = ({navigation}) => {
  const userId = useProfileValue(profile => profile?.id);
  const recentTxns = useStore(useRuntime().local.recentTxns);
  const list = useLiveList(userId ? queryMemberTxns(userId) : null);

  return (
    <Screen>
      <StackHeader title="Points history" />
      <PagedList
        list={list.items.length > 0 ? list : {...list, items: recentTxns ?? []}}
        gap={0}
        ItemSeparatorComponent={Divider}
        emptyState={{
          icon: Coins,
          title: 'No points yet',
          message: 'Show your QR when you pay at the bar.',
          action: {
            label: 'Show my QR',
            icon: QrGlyph,
            onPress: () => navigation.navigate('MyQr'),
          },
        }}
        renderItem={txn => <TxnRow txn={txn} />}
      />
    </Screen>
  );
};
