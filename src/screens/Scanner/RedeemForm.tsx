import {Fragment, useState, type FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Perk} from '../../../domain/catalogue/types';
import {
  getPerkRestriction,
  TIER_LABELS,
  type PerkRestriction,
} from '../../../domain/rewards/points';
import {formatCount, formatInteger, getFirstName} from '../../../domain/text';
import {Icon, IconTile} from '../../components/Icon';
import {Circle, CircleCheck, Coins, Gift, Lock} from '../../components/icons';
import {ListRow} from '../../components/ListRow';
import {PerkBadge} from '../../components/PerkBadge';
import {Text} from '../../components/Text';
import {useColors} from '../../components/theme';
import type {ScannedMember} from '../../db/localData';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useCachedList} from '../../hooks/useContent';
import {ListStatus} from '../shared/PagedList';
import {ConfirmBar, type ActionFormProps} from './ConfirmBar';

const describeRestriction = (
  restriction: PerkRestriction,
  perk: Perk,
  member: ScannedMember,
): string => {
  const name = getFirstName(member.displayName);
  const memberTier = TIER_LABELS[member.tier];
  const shortfall = perk.costPoints - member.pointsBalance;
  switch (restriction) {
    case 'perk-inactive':
      return 'No longer on offer';
    case 'tier-too-low':
      return `${TIER_LABELS[perk.minTier]} only. ${name} is ${memberTier}.`;
    case 'too-few-points':
      return `Needs ${formatCount(shortfall, 'more point')}`;
  }
};

interface PerkOptionProps {
  perk: Perk;
  member: ScannedMember;
  isSelected: boolean;
  onSelect(): void;
}

const PerkOption: FC<PerkOptionProps> = ({
  perk,
  member,
  isSelected,
  onSelect,
}) => {
  const {tint} = useColors();
  const restriction = getPerkRestriction(member, perk);
  const cost = formatCount(perk.costPoints, 'point');
  const remainder = formatInteger(member.pointsBalance - perk.costPoints);

  return restriction ? (
    <ListRow
      accessible
      title={perk.name}
      subtitle={cost}
      leading={
        <IconTile
          tone="muted"
          size={44}
          icon={restriction === 'too-few-points' ? Coins : Lock}
        />
      }>
      <Text variant="label" color="danger">
        {describeRestriction(restriction, perk, member)}
      </Text>
    </ListRow>
  ) : (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      variant="sunken"
      isSelected={isSelected}
      style={isSelected && {backgroundColor: tint}}
      title={perk.name}
      subtitle={isSelected ? `${cost}, leaves ${remainder}` : cost}
      leading={<PerkBadge icon={perk.icon} size={44} />}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={28}
          color={isSelected ? 'brand' : 'outline'}
        />
      }
      onPress={onSelect}
    />
  );
};

export const RedeemForm: FC<ActionFormProps> = ({member, session}) => {
  const {pendingRequest} = session;
  const allPerks = useCatalogue(catalogue => catalogue.perks);
  const list = useCachedList(
    allPerks.filter(perk => perk.active || perk.id === member.perkId),
  );
  const [chosenId, setChosenId] = useState(member.perkId);
  const selectedId =
    pendingRequest?.action === 'redeem' ? pendingRequest.perkId : chosenId;

  const isAvailable = (perk: Perk) => getPerkRestriction(member, perk) === null;
  const selected = list.items.find(
    perk => perk.id === selectedId && isAvailable(perk),
  );
  const otherPerks = list.items.filter(perk => perk.id !== member.perkId);
  const groups = [
    {
      title: `${getFirstName(member.displayName)} picked`,
      perks: list.items.filter(perk => perk.id === member.perkId),
    },
    {
      title: member.perkId ? 'Also available' : 'Available',
      perks: otherPerks.filter(isAvailable),
    },
    {
      title: 'Can’t redeem yet',
      perks: otherPerks.filter(perk => !isAvailable(perk)),
    },
  ].filter(group => group.perks.length > 0);

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {groups.map(({title, perks}) => (
          <Fragment key={title}>
            <Text variant="overline" color="muted" style={styles.groupTitle}>
              {title}
            </Text>
            {perks.map(perk => (
              <PerkOption
                key={perk.id}
                perk={perk}
                member={member}
                isSelected={perk === selected}
                onSelect={() => setChosenId(perk.id)}
              />
            ))}
          </Fragment>
        ))}
        <ListStatus
          list={list}
          emptyState={{
            icon: Gift,
            title: 'No perks yet',
            message: 'Add some under Perks in Backstage.',
          }}
        />
      </ScrollView>
      <ConfirmBar
        member={member}
        session={session}
        icon={Gift}
        label={
          selected
            ? `Redeem for ${formatCount(selected.costPoints, 'point')}`
            : 'Choose a perk'
        }
        request={
          selected
            ? {action: 'redeem', perkId: selected.id, perkName: selected.name}
            : null
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: 8, padding: 1},
  groupTitle: {marginTop: 6},
});
