import {useState, type FC} from 'react';
import type {UndoReceipt} from '../../../domain/rewards/types';
import {formatCount} from '../../../domain/text';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {TextField} from '../../components/TextField';
import {useRuntime} from '../../context/RuntimeContext';

interface UndoSheetProps {
  txnId: string;
  /** The signed points of the transaction to undo. */
  points: number;
  memberName: string;
  onUndone(receipt: UndoReceipt): void;
  onClose(): void;
}

export const UndoSheet: FC<UndoSheetProps> = ({
  txnId,
  points,
  memberName,
  onUndone,
  onClose,
}) => {
  const {api} = useRuntime();
  const [note, setNote] = useState('');
  const isAward = points > 0;
  const amount = formatCount(Math.abs(points), 'point');

  return (
    <ConfirmSheet
      title={isAward ? 'Undo this award?' : 'Undo this perk?'}
      message={`${memberName} will see the correction in their history.`}
      confirmLabel={isAward ? `Take back ${amount}` : `Return ${amount}`}
      onConfirm={async () =>
        onUndone(await api.call('undoPointTxn', {txnId, note}))
      }
      onClose={onClose}>
      <TextField
        label="Reason (optional)"
        value={note}
        onChangeText={setNote}
      />
    </ConfirmSheet>
  );
};
