import {useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {
  queryNightTxns,
  queryNightTxnsByStaff,
} from '../../../../domain/queries';
import {
  getMemberName,
  getStaffName,
  getUndoRestriction,
} from '../../../../domain/rewards/ledger';
import {formatSignedPoints} from '../../../../domain/rewards/points';
import type {PointTxn, StaffTotals} from '../../../../domain/rewards/types';
import {formatCount, joinDetails} from '../../../../domain/text';
import {shiftDate} from '../../../../domain/time/dates';
import {formatNight} from '../../../../domain/time/nights';
import {Button} from '../../../components/Button';
import {StackHeader} from '../../../components/Header';
import {Icon} from '../../../components/Icon';
import {
  BookOpen,
  CalendarDays,
  Circle,
  CircleCheck,
  Undo,
} from '../../../components/icons';
import {Row} from '../../../components/layout';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {SectionHeading} from '../../../components/SectionHeading';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useProfileValue} from '../../../hooks/useAccount';
import {useLiveList} from '../../../hooks/useLiveList';
import {useNow, useTonight} from '../../../hooks/useVenueTime';
import {PagedList} from '../../shared/PagedList';
import {TxnRow} from '../../shared/TxnRow';
import {UndoSheet} from '../../shared/UndoSheet';
import {DateSheet} from '../editor/FormDate';
import {LedgerFlags} from './LedgerFlags';
import {NightFigures, useStaffTotals} from './NightFigures';

const LedgerRow: FC<{txn: PointTxn; onUndo(): void}> = ({txn, onUndo}) => {
  const staffId = useProfileValue(profile => profile?.id ?? '');
  const canUndo =
    !getUndoRestriction(txn, staffId, useNow()) && txn.undoneAt === null;
  const memberName = getMemberName(txn);
  return (
    <TxnRow variant="raised" txn={txn} title={memberName}>
      <Row wrap>
        <Text variant="small" color="muted" style={styles.byline}>
          By {getStaffName(txn)}
        </Text>
        {canUndo && (
          <Button
            size="small"
            tone="link"
            icon={Undo}
            label="Undo"
            aria-label={`Undo ${formatSignedPoints(
              txn.points,
            )} for ${memberName}`}
            onPress={onUndo}
            style={styles.undo}
          />
        )}
      </Row>
    </TxnRow>
  );
};

const StaffRow: FC<{
  totals: StaffTotals;
  isSelected: boolean;
  onPress(): void;
}> = ({totals, isSelected, onPress}) => (
  <ListRow
    role="checkbox"
    aria-checked={isSelected}
    isSelected={isSelected}
    title={getStaffName(totals)}
    subtitle={joinDetails([
      formatCount(totals.pointsAwarded, 'point'),
      formatCount(totals.awardCount, 'award'),
      formatCount(totals.redemptionCount, 'perk'),
    ])}
    trailing={
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'brandText' : 'outline'}
      />
    }
    onPress={onPress}
  />
);

export const LedgerScreen: FC = () => {
  const tonight = useTonight();
  const [night, setNight] = useState(tonight);
  const [totalsId, setTotalsId] = useState<string | null>(null);
  const [isPickingNight, setIsPickingNight] = useState(false);
  const [txnToUndo, setTxnToUndo] = useState<PointTxn | null>(null);
  const staffTotals = useStaffTotals(night);
  const selectedStaff = staffTotals.items.find(({id}) => id === totalsId);
  const list = useLiveList(
    selectedStaff
      ? queryNightTxnsByStaff(night, selectedStaff.staffId)
      : queryNightTxns(night),
  );

  const header = (
    <>
      <Stepper
        unit="night"
        isNextDisabled={night >= tonight}
        onStep={offset => setNight(shiftDate(night, offset))}>
        <Button
          fill
          size="small"
          tone="neutral"
          icon={CalendarDays}
          label={formatNight(night, tonight)}
          onPress={() => setIsPickingNight(true)}
        />
      </Stepper>
      <LedgerFlags night={night} />
      {staffTotals.items.length > 0 && (
        <>
          <NightFigures staffTotals={staffTotals} />
          <SectionHeading title="By staff member" detail="Tap one to filter" />
          {staffTotals.items.map(totals => (
            <StaffRow
              key={totals.id}
              totals={totals}
              isSelected={totals === selectedStaff}
              onPress={() =>
                setTotalsId(totals === selectedStaff ? null : totals.id)
              }
            />
          ))}
          <SectionHeading title="Entries" detail="Newest first" />
        </>
      )}
    </>
  );

  return (
    <Screen>
      <StackHeader title="Ledger" />
      <PagedList
        list={list}
        header={header}
        emptyState={{
          icon: BookOpen,
          title: 'No entries',
          message: 'Awards, perks and undos of this night appear here.',
        }}
        renderItem={txn => (
          <LedgerRow txn={txn} onUndo={() => setTxnToUndo(txn)} />
        )}
      />
      {isPickingNight && (
        <DateSheet
          title="Pick a night"
          date={night}
          onSelect={setNight}
          onClose={() => setIsPickingNight(false)}
        />
      )}
      {txnToUndo && (
        <UndoSheet
          txnId={txnToUndo.id}
          points={txnToUndo.points}
          memberName={getMemberName(txnToUndo)}
          onUndone={() => showToast('Entry undone')}
          onClose={() => setTxnToUndo(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  byline: {maxWidth: '100%'},
  undo: {marginVertical: -8},
});
