import {usePreventRemove} from '@react-navigation/native';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatSignedPoints} from '../../../domain/rewards/points';
import {formatInstantTime} from '../../../domain/time/nights';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useVenue} from '../../hooks/useCatalogue';
import type {StackScreen} from '../../navigation/routes';
import {CodeReader} from './CodeReader';
import {MemberPanel} from './MemberPanel';
import {OutcomePanel} from './OutcomePanel';
import {useScanSession, type ScanOutcome} from './useScanSession';

const LastScanRow: FC<{outcome: ScanOutcome; onPress(): void}> = ({
  outcome,
  onPress,
}) => {
  const {member, receipt, isUndone, completedAt} = outcome;
  return (
    <ListRow
      variant="flat"
      maxLineCount={1}
      leading={<Avatar name={member.displayName} size={44} />}
      title={member.displayName}
      subtitle={`Last scan, ${formatInstantTime(completedAt, useVenue())}`}
      trailing={
        <Chip
          tone={receipt.points > 0 && !isUndone ? 'success' : 'soft'}
          label={isUndone ? 'Undone' : formatSignedPoints(receipt.points)}
        />
      }
      onPress={onPress}
    />
  );
};

export const ScannerScreen: StackScreen<'Scanner'> = ({navigation}) => {
  const session = useScanSession();
  const {step, lastOutcome} = session;
  const isCameraStep = step.name === 'camera';

  // Android's Back button closes a panel before it closes the scanner.
  usePreventRemove(
    !isCameraStep && !session.pendingRequest,
    ({data: {action}}) =>
      action.type === 'GO_BACK'
        ? session.showCamera()
        : navigation.dispatch(action),
  );

  return (
    <Screen>
      <CodeReader
        title="Scan a member"
        hint="Point at the guest’s QR code"
        isPaused={!isCameraStep}
        onScan={session.openScan}>
        {lastOutcome && (
          <LastScanRow
            outcome={lastOutcome}
            onPress={() => session.showOutcome(lastOutcome)}
          />
        )}
      </CodeReader>
      {!isCameraStep && (
        <View style={StyleSheet.absoluteFill}>
          {step.name === 'member' ? (
            <MemberPanel
              member={step.member}
              initialAction={step.action}
              session={session}
            />
          ) : (
            <OutcomePanel
              key={step.outcome.receipt.txnId}
              outcome={step.outcome}
              session={session}
            />
          )}
        </View>
      )}
    </Screen>
  );
};
