import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {
  Receipt,
  ScanAction,
  ScanResult,
  UndoReceipt,
} from '../../../domain/rewards/types';
import {useRuntime} from '../../context/RuntimeContext';
import type {
  PendingScanAction,
  ScannedMember,
  ScanRequest,
} from '../../db/localData';
import {useIsOnline} from '../../hooks/useConnection';

export interface ScanOutcome {
  member: ScannedMember;
  request: ScanRequest;
  /** The undo's receipt once `isUndone`. */
  receipt: Receipt;
  isUndone: boolean;
  completedAt: number;
}

type ScanStep =
  | {name: 'camera'}
  | {name: 'member'; member: ScannedMember; action: ScanAction}
  | {name: 'result'; outcome: ScanOutcome};

export interface ScanSession {
  step: ScanStep;
  lastOutcome: ScanOutcome | null;
  /** The request that was sent and has no response yet. */
  pendingRequest: ScanRequest | null;
  isSending: boolean;
  error: Error | null;
  openScan(scan: ScanResult): void;
  showCamera(): void;
  showMember(member: ScannedMember, action: ScanAction): void;
  showOutcome(outcome: ScanOutcome): void;
  sendAction(action: PendingScanAction): void;
  applyUndo(outcome: ScanOutcome, receipt: UndoReceipt): void;
}

const applyReceipt = (
  {member, request}: PendingScanAction,
  receipt: UndoReceipt,
): ScannedMember => ({
  ...member,
  pointsBalance: receipt.pointsBalance,
  lifetimePoints: receipt.lifetimePoints,
  tier: receipt.tier,
  scanIds: {...member.scanIds, [request.action]: receipt.scanId},
});

export const useScanSession = (): ScanSession => {
  const {local, getNow, sendScanAction} = useRuntime();
  const isOnline = useIsOnline();
  const pendingAction = useStore(local.pendingScanAction);
  const [lastOutcome, setLastOutcome] = useState<ScanOutcome | null>(null);
  const [step, setStep] = useState<ScanStep>(
    pendingAction
      ? {
          name: 'member',
          member: pendingAction.member,
          action: pendingAction.request.action,
        }
      : {name: 'camera'},
  );

  const showOutcome = (outcome: ScanOutcome) => {
    setLastOutcome(outcome);
    setStep({name: 'result', outcome});
  };

  const {mutate: sendAction, ...submission} = useMutation({
    mutationFn: sendScanAction,
    onSuccess: (receipt, action) =>
      showOutcome({
        member: applyReceipt(action, receipt),
        request: action.request,
        receipt,
        isUndone: false,
        completedAt: getNow(),
      }),
  });

  // Settles an unanswered action when the scanner opens, and on each reconnect.
  useEffect(() => {
    const unansweredAction = local.pendingScanAction.getState();
    if (isOnline && unansweredAction) {
      sendAction(unansweredAction);
    }
  }, [isOnline, local, sendAction]);

  const showMember = (member: ScannedMember, action: ScanAction) => {
    submission.reset();
    setStep({name: 'member', member, action});
  };

  return {
    step,
    lastOutcome,
    pendingRequest: pendingAction?.request ?? null,
    isSending: submission.isPending,
    error: submission.error,
    openScan: scan =>
      showMember(
        {...scan, scanIds: {earn: scan.scanId, redeem: scan.scanId}},
        scan.perkId ? 'redeem' : 'earn',
      ),
    showCamera: () => setStep({name: 'camera'}),
    showMember,
    showOutcome,
    sendAction,
    applyUndo: (outcome, receipt) =>
      showOutcome({
        ...outcome,
        member: applyReceipt(outcome, receipt),
        receipt,
        isUndone: true,
      }),
  };
};
