import {useState, type FC} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatSignedPoints} from '../../../domain/rewards/points';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Check, CirclePlus, Gift, ScanLine, Undo} from '../../components/icons';
import {
  Column,
  layoutStyles,
  Row,
  useBreakpoints,
} from '../../components/layout';
import {Rings} from '../../components/Rings';
import {getContentStyle} from '../../components/Screen';
import {StarBurst} from '../../components/StarBurst';
import {Text} from '../../components/Text';
import {createThemedStyles, useColors} from '../../components/theme';
import {STAFF_TARGET_SIZE} from '../../constants/theme';
import {useRuntime} from '../../context/RuntimeContext';
import {UndoSheet} from '../shared/UndoSheet';
import {hasReachedNewTier, OutcomeDetails} from './OutcomeDetails';
import type {ScanOutcome, ScanSession} from './useScanSession';

/** "Scan next" appears under the thumb, so a double tap would skip the result. */
const DOUBLE_TAP_GUARD_MS = 400;

export const OutcomePanel: FC<{outcome: ScanOutcome; session: ScanSession}> = ({
  outcome,
  session,
}) => {
  const styles = useStyles();
  const colors = useColors();
  const {getNow} = useRuntime();
  const {top, bottom} = useSafeAreaInsets();
  const {isShort, isNarrow} = useBreakpoints();
  const [shownAt] = useState(getNow);
  const [isUndoing, setIsUndoing] = useState(false);
  const {member, request, receipt, isUndone} = outcome;
  const isAward = request.action === 'earn';
  const badgeColor = isUndone ? colors.brand : colors.success;
  const badgeSize = isShort ? 84 : 208;
  const verb = isAward ? 'Awarded to' : 'Redeemed for';
  const secondaryProps = {
    fill: true,
    tone: 'outline',
    size: 'small',
    style: styles.secondary,
  } as const;

  const scanNext = () => {
    if (getNow() - shownAt >= DOUBLE_TAP_GUARD_MS) {
      session.showCamera();
    }
  };

  return (
    <View
      style={[styles.screen, {paddingTop: top, paddingBottom: bottom + 16}]}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[getContentStyle('sheet'), styles.content]}>
        <View style={layoutStyles.center}>
          {hasReachedNewTier(outcome) && (
            <StarBurst colors={['gold', 'brand']} />
          )}
          <Rings
            colors={[`${badgeColor}14`, `${badgeColor}1F`, badgeColor]}
            outerSize={badgeSize}
            innerSize={badgeSize / 2}>
            <Icon
              icon={isUndone ? Undo : Check}
              size={badgeSize * 0.3}
              color="onBrand"
            />
          </Rings>
        </View>
        <Column accessible role="alert" gap={4}>
          <Text variant={isNarrow ? 'display' : 'figure'} align="center">
            {formatSignedPoints(receipt.points)}
          </Text>
          <Text variant="heading" color="muted" align="center">
            {isUndone ? 'Undone for' : verb} {member.displayName}
          </Text>
        </Column>
        <OutcomeDetails outcome={outcome} />
      </ScrollView>

      <Column gap={10} style={getContentStyle('sheet')}>
        <Row gap={10} align="stretch">
          {!isUndone && (
            <Button
              {...secondaryProps}
              icon={Undo}
              label={isAward ? 'Undo award' : 'Undo perk'}
              onPress={() => setIsUndoing(true)}
            />
          )}
          {member.scanIds.earn ? (
            <Button
              {...secondaryProps}
              icon={CirclePlus}
              label="Award points"
              onPress={() => session.showMember(member, 'earn')}
            />
          ) : null}
          {member.scanIds.redeem ? (
            <Button
              {...secondaryProps}
              icon={Gift}
              label="Redeem a perk"
              onPress={() => session.showMember(member, 'redeem')}
            />
          ) : null}
        </Row>
        <Button
          size="large"
          icon={ScanLine}
          label="Scan next"
          onPress={scanNext}
        />
      </Column>

      {isUndoing && (
        <UndoSheet
          txnId={receipt.txnId}
          points={receipt.points}
          memberName={member.displayName}
          onUndone={undoReceipt => session.applyUndo(outcome, undoReceipt)}
          onClose={() => setIsUndoing(false)}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  secondary: {minHeight: STAFF_TARGET_SIZE},
}));
