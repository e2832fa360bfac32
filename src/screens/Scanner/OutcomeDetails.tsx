import type {FC, PropsWithChildren} from 'react';
import {formatMoney} from '../../../domain/money';
import {
  applyPoints,
  isTierAtLeast,
  TIER_LABELS,
} from '../../../domain/rewards/points';
import {formatInteger, getFirstName} from '../../../domain/text';
import {Card, Divider} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ArrowRight, Star} from '../../components/icons';
import {layoutStyles, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Text, type TextVariant} from '../../components/Text';
import {useVenue} from '../../hooks/useCatalogue';
import type {ScanOutcome} from './useScanSession';

// Derived from the receipt, since another bar may change the balance after the scan.
const getSummaryBefore = ({request, receipt}: ScanOutcome) =>
  applyPoints(receipt, request.action, -receipt.points);

export const hasReachedNewTier = (outcome: ScanOutcome): boolean =>
  !isTierAtLeast(getSummaryBefore(outcome).tier, outcome.receipt.tier);

const DetailRow: FC<PropsWithChildren<{label: string}>> = ({
  label,
  children,
}) => (
  <Row gap={16} justify="space-between">
    <Text color="muted">{label}</Text>
    {children}
  </Row>
);

interface ChangeRowProps {
  label: string;
  before: number;
  after: number;
  variant: TextVariant;
}

const ChangeRow: FC<ChangeRowProps> = ({label, before, after, variant}) => (
  <DetailRow label={label}>
    <Row
      accessible
      role="img"
      aria-label={`${label} from ${before} to ${after}`}
      fill
      wrap
      gap={8}
      justify="flex-end">
      <Text color="muted">{formatInteger(before)}</Text>
      <Icon icon={ArrowRight} size={16} color="muted" />
      <Text variant={variant}>{formatInteger(after)}</Text>
    </Row>
  </DetailRow>
);

const SubjectRow: FC<{label: string; value: string}> = ({label, value}) => (
  <>
    <DetailRow label={label}>
      <Text variant="strong" align="right" style={layoutStyles.fill}>
        {value}
      </Text>
    </DetailRow>
    <Divider />
  </>
);

export const OutcomeDetails: FC<{outcome: ScanOutcome}> = ({outcome}) => {
  const {currency} = useVenue();
  const {member, request, receipt} = outcome;
  const before = getSummaryBefore(outcome);
  const firstName = getFirstName(member.displayName);

  return (
    <>
      <Card>
        {request.action === 'redeem' && (
          <SubjectRow label="Perk" value={request.perkName} />
        )}
        {request.action === 'earn' && 'purchaseCents' in request.amount && (
          <SubjectRow
            label="Purchase"
            value={formatMoney(request.amount.purchaseCents, currency)}
          />
        )}
        <ChangeRow
          label="Balance"
          before={before.pointsBalance}
          after={receipt.pointsBalance}
          variant="title"
        />
        {request.action === 'earn' && (
          <>
            <Divider />
            <ChangeRow
              label="Lifetime"
              before={before.lifetimePoints}
              after={receipt.lifetimePoints}
              variant="strong"
            />
          </>
        )}
      </Card>
      {hasReachedNewTier(outcome) && (
        <Notice
          tone="gold"
          icon={Star}
          message={`${firstName} just reached ${TIER_LABELS[receipt.tier]}`}
        />
      )}
    </>
  );
};
