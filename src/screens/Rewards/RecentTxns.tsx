import {Fragment, type FC} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {Divider} from '../../components/Card';
import {Coins} from '../../components/icons';
import {ListRow} from '../../components/ListRow';
import {Skeleton} from '../../components/LoadState';
import {SectionHeading} from '../../components/SectionHeading';
import {useRuntime} from '../../context/RuntimeContext';
import {useIsOnline} from '../../hooks/useConnection';
import {useAppNavigation} from '../../navigation/routes';
import {PushPrompt} from '../shared/PushPrompt';
import {TxnRow} from '../shared/TxnRow';

export const RecentTxns: FC = () => {
  const navigation = useAppNavigation();
  const txns = useStore(useRuntime().local.recentTxns);
  const isOnline = useIsOnline();
  if (!txns) {
    return isOnline && <Skeleton rowCount={2} />;
  }
  if (txns.length === 0) {
    return (
      <ListRow
        variant="sunken"
        icon={Coins}
        title="No points yet"
        subtitle="Show your QR when you pay at the bar."
        maxLineCount={0}
      />
    );
  }
  return (
    <>
      <SectionHeading
        title="Recent"
        action={{
          label: 'See all',
          onPress: () => navigation.navigate('History'),
        }}
      />
      <View>
        {txns.map((txn, index) => (
          <Fragment key={txn.id}>
            {index > 0 && <Divider />}
            <TxnRow txn={txn} />
          </Fragment>
        ))}
      </View>
      <PushPrompt title="Know when your points land?" />
    </>
  );
};
