import type {FC} from 'react';
import {formatMoney} from '../../../domain/money';
import {describeTxn} from '../../../domain/rewards/ledger';
import {formatSignedInteger} from '../../../domain/rewards/points';
import type {PointTxn} from '../../../domain/rewards/types';
import {joinDetails} from '../../../domain/text';
import {formatInstant} from '../../../domain/time/nights';
import {IconTile} from '../../components/Icon';
import {Gift, Plus, Undo} from '../../components/icons';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useVenue} from '../../hooks/useCatalogue';
import {useTonight} from '../../hooks/useVenueTime';

const TXN_TILES = {
  earn: {icon: Plus, tone: 'success'},
  redeem: {icon: Gift, tone: 'muted'},
  adjust: {icon: Undo, tone: 'soft'},
} as const;

interface TxnRowProps extends Pick<ListRowProps, 'children' | 'variant'> {
  txn: PointTxn;
  /** Leads with this, and moves the transaction's description to the subtitle. */
  title?: string;
}

export const TxnRow: FC<TxnRowProps> = ({
  txn,
  title,
  variant = 'flat',
  children,
}) => {
  const venue = useVenue();
  const isUndone = txn.undoneAt !== null;
  return (
    <ListRow
      variant={variant}
      maxLineCount={0}
      title={title ?? describeTxn(txn)}
      subtitle={joinDetails([
        title && describeTxn(txn),
        formatInstant(txn.createdAt, useTonight(), venue),
        txn.purchaseCents !== null &&
          formatMoney(txn.purchaseCents, venue.currency),
        isUndone && 'Undone',
        txn.note,
      ])}
      leading={<IconTile {...TXN_TILES[txn.type]} />}
      trailing={
        <Text
          variant="heading"
          color={txn.points > 0 && !isUndone ? 'success' : 'ink'}>
          {formatSignedInteger(txn.points)}
        </Text>
      }>
      {children}
    </ListRow>
  );
};
