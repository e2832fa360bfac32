import type {FC} from 'react';
import {useStore} from 'zustand';
import {CONTENT_KINDS} from '../../../domain/catalogue/contentSchemas';
import {queryPostsByReview} from '../../../domain/queries';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {TabHeader} from '../../components/Header';
import {
  BookOpen,
  Settings,
  ShieldCheck,
  Store,
  TriangleAlert,
  Users,
  WalletCards,
} from '../../components/icons';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen, ScrollBody} from '../../components/Screen';
import {SectionHeading} from '../../components/SectionHeading';
import {TileGrid} from '../../components/TileGrid';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import {useLiveList} from '../../hooks/useLiveList';
import {useAppNavigation} from '../../navigation/routes';
import {MenuLink} from '../shared/MenuLink';
import {OfflineNotice} from '../shared/OfflineBanner';
import {CONTENT_LABELS} from './content/contentLabels';
import {ScanTile} from './ScanTile';
import {SetupChecklist} from './SetupChecklist';
import {TonightSoFar} from './TonightSoFar';

const ModerationLink: FC = () => {
  const navigation = useAppNavigation();
  const {items, hasMore} = useLiveList(queryPostsByReview('pending'));
  const count = `${items.length}${hasMore ? '+' : ''}`;
  return (
    <ListRow
      icon={ShieldCheck}
      title="Moderation"
      trailing={
        items.length > 0 ? (
          <Chip tone="danger" label={`${count} to review`} />
        ) : undefined
      }
      onPress={() => navigation.navigate('Moderation')}
    />
  );
};

export const BackstageScreen: FC = () => {
  const navigation = useAppNavigation();
  const displayName = useProfileValue(profile => profile?.displayName);
  const pendingAction = useStore(useRuntime().local.pendingScanAction);
  const openScanner = () => navigation.navigate('Scanner');

  return (
    <Screen>
      <TabHeader caption={`${displayName} · Staff`} title="Backstage">
        <Button
          isRound
          size="small"
          tone="surface"
          icon={WalletCards}
          label="My card"
          onPress={() => navigation.navigate('MyCard')}
        />
      </TabHeader>
      <ScrollBody gap={10}>
        <OfflineNotice message="Scanning and editing need a connection." />
        {pendingAction && (
          <Notice
            tone="danger"
            icon={TriangleAlert}
            message={`Your last scan, for ${pendingAction.member.displayName}, isn’t confirmed.`}
            action={{label: 'Settle it', onPress: openScanner}}
          />
        )}
        <ScanTile onPress={openScanner} />
        <SetupChecklist />
        <TonightSoFar />
        <SectionHeading title="Manage" />
        <TileGrid
          columnCount={3}
          tiles={CONTENT_KINDS.map(kind => ({
            icon: CONTENT_LABELS[kind].icon,
            title: CONTENT_LABELS[kind].tileTitle,
            onPress: () => navigation.navigate('ContentList', {kind}),
          }))}
        />
        <ModerationLink />
        <SectionHeading title="The house" />
        <TileGrid
          columnCount={3}
          tiles={[
            {
              icon: BookOpen,
              title: 'Ledger',
              onPress: () => navigation.navigate('Ledger'),
            },
            {
              icon: Users,
              title: 'Team',
              onPress: () => navigation.navigate('Team'),
            },
            {
              icon: Store,
              title: 'Venue',
              onPress: () => navigation.navigate('VenueSettings'),
            },
          ]}
        />
        <MenuLink />
        <ListRow
          icon={Settings}
          title="Settings"
          subtitle="Your profile, and sign out"
          onPress={() => navigation.navigate('Settings')}
        />
      </ScrollBody>
    </Screen>
  );
};
