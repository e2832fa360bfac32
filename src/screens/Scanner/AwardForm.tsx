import {memo, useCallback, useState, type FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {formatMoneyInput, getCurrencySymbol} from '../../../domain/money';
import {
  applyKeypadKey,
  parseAwardEntry,
  type AwardEntry,
  type AwardMode,
} from '../../../domain/rewards/awardEntry';
import {applyPoints} from '../../../domain/rewards/points';
import type {PointsSummary} from '../../../domain/rewards/types';
import {formatCount} from '../../../domain/text';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ErrorText} from '../../components/Field';
import {Check, Hash, Receipt} from '../../components/icons';
import {Column, Row, useBreakpoints} from '../../components/layout';
import {SegmentedTabs, type Option} from '../../components/SegmentedTabs';
import {Text} from '../../components/Text';
import {TierChip} from '../../components/TierCard';
import {STAFF_TARGET_SIZE} from '../../constants/theme';
import type {ScanRequest} from '../../db/localData';
import {useVenue} from '../../hooks/useCatalogue';
import {ConfirmBar, type ActionFormProps} from './ConfirmBar';
import {Keypad} from './Keypad';

const MODE_OPTIONS: Array<Option<AwardMode>> = [
  {value: 'purchase', label: 'Purchase', icon: Receipt},
  {value: 'points', label: 'Points', icon: Hash},
];

const ModeTabs = memo(SegmentedTabs<AwardMode>);

const restoreInput = (
  request: ScanRequest | null,
): {mode: AwardMode; text: string} => {
  if (request?.action !== 'earn') {
    return {mode: 'purchase', text: ''};
  }
  return 'points' in request.amount
    ? {mode: 'points', text: String(request.amount.points)}
    : {mode: 'purchase', text: formatMoneyInput(request.amount.purchaseCents)};
};

const AwardPreview: FC<{entry: AwardEntry; member: PointsSummary}> = ({
  entry,
  member,
}) => {
  const {tier} = applyPoints(member, 'earn', entry.points);
  return (
    <Row wrap justify="center" style={styles.preview}>
      <Text
        variant={useBreakpoints().isShort ? 'heading' : 'title'}
        color="brandText">
        = {formatCount(entry.points, 'point')}
      </Text>
      {entry.isCapped && <Chip label={`Capped at ${entry.points}`} />}
      {tier !== member.tier && <TierChip tier={tier} prefix="Reaches " />}
    </Row>
  );
};

export const AwardForm: FC<ActionFormProps> = ({member, session}) => {
  const {isShort} = useBreakpoints();
  const currencySymbol = getCurrencySymbol(useVenue().currency);
  const [{mode, text}, setInput] = useState(() =>
    restoreInput(session.pendingRequest),
  );
  const {value: entry, error} = parseAwardEntry(text, mode);
  const isLocked = session.pendingRequest !== null;
  const isPurchase = mode === 'purchase';

  const pressKey = useCallback(
    (key: string) =>
      setInput(input => ({
        ...input,
        text: applyKeypadKey(input.text, key, input.mode),
      })),
    [],
  );

  const changeMode = useCallback(
    (nextMode: AwardMode) =>
      setInput(input =>
        isLocked || nextMode === input.mode
          ? input
          : {mode: nextMode, text: ''},
      ),
    [isLocked],
  );

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {!isShort && (
          <ModeTabs
            isSecondary
            options={MODE_OPTIONS}
            value={mode}
            height={STAFF_TARGET_SIZE}
            onChange={changeMode}
          />
        )}
        <Row gap={8} style={styles.display}>
          <Column fill aria-live="polite" align="center">
            <Text
              variant={isShort || text.length > 7 ? 'display' : 'figure'}
              color={text ? 'ink' : 'muted'}>
              {isPurchase && currencySymbol}
              {text || '0'}
            </Text>
            <Column justify="center" style={styles.status}>
              {entry && <AwardPreview entry={entry} member={member} />}
              {text ? (
                <ErrorText message={error} />
              ) : (
                <Text color="muted">Type the {mode}</Text>
              )}
            </Column>
          </Column>
          {isShort && text === '' && (
            <Button
              tone="soft"
              label={isPurchase ? 'Points' : 'Purchase'}
              icon={isPurchase ? Hash : Receipt}
              onPress={() => changeMode(isPurchase ? 'points' : 'purchase')}
            />
          )}
        </Row>
        <Keypad
          hasDecimalPoint={isPurchase}
          disabled={isLocked}
          onPressKey={pressKey}
        />
      </ScrollView>
      <ConfirmBar
        member={member}
        session={session}
        icon={Check}
        label={
          entry ? `Award ${formatCount(entry.points, 'point')}` : 'Award points'
        }
        request={entry ? {action: 'earn', amount: entry.amount} : null}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 4},
  display: {flexGrow: 1},
  status: {minHeight: 28, maxWidth: '100%'},
  preview: {columnGap: 8, rowGap: 4},
});
