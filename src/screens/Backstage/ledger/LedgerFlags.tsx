import type {FC} from 'react';
import {dedupeBy} from '../../../../domain/arrays';
import {
  queryTalliesOverCount,
  queryTalliesOverPoints,
} from '../../../../domain/queries';
import {getMemberName, getStaffName} from '../../../../domain/rewards/ledger';
import type {AwardTally} from '../../../../domain/rewards/types';
import {formatCount} from '../../../../domain/text';
import {TriangleAlert} from '../../../components/icons';
import {Notice} from '../../../components/Notice';
import {useLiveList} from '../../../hooks/useLiveList';

const MAX_FLAG_COUNT = 50;

const describeFlag = (tally: AwardTally): string => {
  const awards = formatCount(tally.awardCount, 'award');
  const points = formatCount(tally.pointsAwarded, 'point');
  return `${getStaffName(tally)} gave ${getMemberName(
    tally,
  )} ${awards}, ${points} in all.`;
};

export const LedgerFlags: FC<{night: string}> = ({night}) => {
  const overCount = useLiveList(queryTalliesOverCount(night), MAX_FLAG_COUNT);
  const overPoints = useLiveList(queryTalliesOverPoints(night), MAX_FLAG_COUNT);
  return dedupeBy(
    [...overCount.items, ...overPoints.items],
    tally => tally.id,
  ).map(tally => (
    <Notice
      key={tally.id}
      tone="danger"
      icon={TriangleAlert}
      message={describeFlag(tally)}
    />
  ));
};
