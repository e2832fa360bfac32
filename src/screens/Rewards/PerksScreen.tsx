import {Fragment, type FC} from 'react';
import type {Perk} from '../../../domain/catalogue/types';
import {
  getPerkRestriction,
  TIER_LABELS,
  type PerkRestriction,
} from '../../../domain/rewards/points';
import {TIERS, type PointsSummary} from '../../../domain/rewards/types';
import {formatInteger} from '../../../domain/text';
import {StackHeader} from '../../components/Header';
import {IconTile} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Gift, Lock, QrGlyph} from '../../components/icons';
import {Column, Row, useBreakpoints} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {PerkBadge} from '../../components/PerkBadge';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen, ScrollBody} from '../../components/Screen';
import {SectionHeading} from '../../components/SectionHeading';
import {Text} from '../../components/Text';
import {TierBanner, TierChip} from '../../components/TierCard';
import {useProfile} from '../../hooks/useAccount';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useCachedList} from '../../hooks/useContent';
import {useAppNavigation, type StackScreen} from '../../navigation/routes';
import {OfflineBanner} from '../shared/OfflineBanner';
import {ListStatus} from '../shared/PagedList';
import {describeShortfall} from './describeShortfall';

const PerkRow: FC<{perk: Perk; member: PointsSummary}> = ({perk, member}) => {
  const navigation = useAppNavigation();
  const restriction = getPerkRestriction(member, perk);
  const badgeSize = useBreakpoints().isNarrow ? 44 : 56;

  return (
    <ListRow
      title={perk.name}
      subtitle={perk.description}
      leading={
        restriction === 'tier-too-low' ? (
          <IconTile icon={Lock} tone="muted" size={badgeSize} />
        ) : (
          <PerkBadge icon={perk.icon} size={badgeSize} />
        )
      }
      trailing={
        <Column align="flex-end">
          <Text variant="heading">{formatInteger(perk.costPoints)}</Text>
          <Text variant="caption" color="muted">
            points
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('MyQr', {perkId: perk.id})}>
      <Column gap={4}>
        {restriction && (
          <Text variant="label" color="brandText">
            {describeShortfall(member, perk)}
          </Text>
        )}
        {restriction === 'too-few-points' && (
          <ProgressBar
            label={`Progress to ${perk.name}`}
            fraction={member.pointsBalance / perk.costPoints}
          />
        )}
        {!restriction && perk.minTier !== 'standard' && (
          <Row>
            <TierChip tier={perk.minTier} />
          </Row>
        )}
      </Column>
    </ListRow>
  );
};

const groupPerks = (perks: Perk[], member: PointsSummary) => {
  const filterPerks = (restriction: PerkRestriction | null) =>
    perks.filter(perk => getPerkRestriction(member, perk) === restriction);
  const groups: Array<{title: string; detail?: string; perks: Perk[]}> = [
    {
      title: 'Ready to redeem',
      detail: 'Tap one to show staff',
      perks: filterPerks(null),
    },
    {title: 'Almost there', perks: filterPerks('too-few-points')},
    ...TIERS.map(tier => ({
      title: `Unlocks at ${TIER_LABELS[tier]}`,
      perks: filterPerks('tier-too-low').filter(perk => perk.minTier === tier),
    })),
  ];
  return groups.filter(group => group.perks.length > 0);
};

export const PerksScreen: StackScreen<'Perks'> = ({navigation}) => {
  const profile = useProfile();
  const list = useCachedList(
    useCatalogue(catalogue => catalogue.perks).filter(perk => perk.active),
  );

  return (
    profile && (
      <Screen>
        <StackHeader title="Perks" />
        <ScrollBody gap={10}>
          <OfflineBanner />
          <TierBanner summary={profile}>
            <IconButton
              tone={profile.tier === 'vip' ? 'panel' : 'primary'}
              icon={QrGlyph}
              label="Show my QR"
              onPress={() => navigation.navigate('MyQr')}
            />
          </TierBanner>
          {groupPerks(list.items, profile).map(({perks, ...heading}) => (
            <Fragment key={heading.title}>
              <SectionHeading {...heading} />
              {perks.map(perk => (
                <PerkRow key={perk.id} perk={perk} member={profile} />
              ))}
            </Fragment>
          ))}
          <ListStatus
            list={list}
            emptyState={{
              icon: Gift,
              title: 'No perks yet',
              message:
                'Keep earning. Your points will be waiting when perks arrive.',
            }}
          />
          <Text variant="small" color="muted" align="center">
            Spending points never lowers your tier.
          </Text>
        </ScrollBody>
      </Screen>
    )
  );
};
