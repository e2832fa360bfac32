import {useEffect, useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import type {Profile} from '../../../domain/accounts/types';
import type {Perk} from '../../../domain/catalogue/types';
import type {TxnSummary} from '../../../domain/rewards/types';
import {formatCount} from '../../../domain/text';
import {StackHeader} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {Sun} from '../../components/icons';
import {Backdrop, Column, layoutStyles, Row} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {PerkBadge} from '../../components/PerkBadge';
import {Rings} from '../../components/Rings';
import {Screen, ScrollBody} from '../../components/Screen';
import {Text} from '../../components/Text';
import {ThemeProvider} from '../../components/theme';
import {LIGHT_COLORS} from '../../constants/theme';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfile} from '../../hooks/useAccount';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import type {StackScreen} from '../../navigation/routes';
import {ignoreError} from '../../utils/ignoreError';
import {describeShortfall} from './describeShortfall';
import {LiveReceipt} from './LiveReceipt';
import {QrTicket} from './QrTicket';
import {useQrTokenRefresh} from './useQrTokenRefresh';

const RING_COLORS = Array<string>(3).fill(LIGHT_COLORS.headerRing);

const useFullBrightness = () => {
  const {brightness} = useRuntime();
  const isActive = useIsScreenActive();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    brightness.maximize().catch(ignoreError);
    return () => {
      brightness.restore().catch(ignoreError);
    };
  }, [brightness, isActive]);
};

/** Returns the latest transaction that arrived while the screen was open. */
const useIncomingTxn = (): [txn: TxnSummary | null, dismiss: () => void] => {
  const {local, session} = useRuntime();
  const [txn, setTxn] = useState<TxnSummary | null>(null);
  useEffect(
    () =>
      local.profile.subscribe((profile, previousProfile) => {
        const newest = profile?.lastTxn;
        // The first sync only reports what happened while the app was closed.
        if (
          newest &&
          newest.id !== previousProfile?.lastTxn?.id &&
          session.getState().isProfileSynced
        ) {
          setTxn(newest);
        }
      }),
    [local, session],
  );
  return [txn, () => setTxn(null)];
};

const PerkRequest: FC<{profile: Profile; perk: Perk}> = ({profile, perk}) => {
  const shortfall = describeShortfall(profile, perk);
  const cost = formatCount(perk.costPoints, 'point');
  return (
    <ListRow
      leading={<PerkBadge icon={perk.icon} size={44} />}
      title={perk.name}
      maxLineCount={3}
      subtitle={
        shortfall
          ? `Not yet: ${shortfall.toLowerCase()}.`
          : `Staff will redeem it for ${cost}.`
      }
    />
  );
};

const TicketView: FC<{profile: Profile; perk?: Perk}> = ({profile, perk}) => {
  useFullBrightness();
  return (
    <ScrollBody width="sheet">
      {perk && <PerkRequest profile={profile} perk={perk} />}
      <QrTicket profile={profile} perkId={perk?.id ?? null} />
      <Column gap={4} style={styles.hint}>
        <Text variant="heading" align="center">
          Show this at the bar
        </Text>
        <Row gap={6} justify="center">
          <Icon icon={Sun} size={18} />
          <Text variant="small" style={layoutStyles.shrink}>
            Brightness is turned up for scanning
          </Text>
        </Row>
      </Column>
      {perk?.description ? (
        <Text variant="small" align="center">
          {perk.name}: {perk.description}
        </Text>
      ) : null}
    </ScrollBody>
  );
};

/** Always in the light theme: scanners need black on white. */
export const MyQrScreen: StackScreen<'MyQr'> = ({route, navigation}) => {
  const profile = useProfile();
  const perk = useCatalogue(({perks}) =>
    perks.find(({id}) => id === route.params?.perkId),
  );
  const [incomingTxn, dismissTxn] = useIncomingTxn();
  useQrTokenRefresh(perk?.id ?? null);

  // Otherwise the next code would preselect the perk that was just redeemed.
  useEffect(() => {
    if (incomingTxn?.type === 'redeem') {
      navigation.setParams({perkId: undefined});
    }
  }, [incomingTxn, navigation]);

  return (
    <ThemeProvider scheme="light">
      <Screen background="brand">
        <Backdrop style={layoutStyles.center}>
          <Rings colors={RING_COLORS} outerSize={780} innerSize={460} />
        </Backdrop>
        <StackHeader isModal title="My QR" />
        {profile && incomingTxn ? (
          <LiveReceipt
            key={incomingTxn.id}
            txn={incomingTxn}
            profile={profile}
            onDismiss={dismissTxn}
          />
        ) : (
          profile && <TicketView profile={profile} perk={perk} />
        )}
      </Screen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({hint: {marginTop: 10}});
