import type {FC} from 'react';
import {hasErrorReason} from '../../../domain/callError';
import {getErrorMessage} from '../../../domain/errorMessages';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/Field';
import {RotateCcw, ScanLine, type IconComponent} from '../../components/icons';
import {useBreakpoints} from '../../components/layout';
import type {ScannedMember, ScanRequest} from '../../db/localData';
import {useIsLinkUp, useIsOnline} from '../../hooks/useConnection';
import {OfflineNotice} from '../shared/OfflineBanner';
import type {ScanSession} from './useScanSession';

export interface ActionFormProps {
  member: ScannedMember;
  session: ScanSession;
}

interface ConfirmBarProps extends ActionFormProps {
  /** Null while the form is incomplete. */
  request: ScanRequest | null;
  label: string;
  icon: IconComponent;
}

/** The confirm button, which becomes Retry when a request gets no response. */
export const ConfirmBar: FC<ConfirmBarProps> = ({
  member,
  session,
  request,
  label,
  icon,
}) => {
  const isOnline = useIsOnline();
  const isLinkUp = useIsLinkUp();
  const size = useBreakpoints().isShort ? 'medium' : 'large';
  const {pendingRequest, isSending, error} = session;

  if (pendingRequest && !isSending) {
    return (
      <>
        <ErrorText
          message={
            isLinkUp
              ? 'No answer yet. Retry is safe: it can’t count twice.'
              : 'You’re offline. This is sent again once you’re back.'
          }
        />
        <Button
          size={size}
          icon={RotateCcw}
          label="Retry"
          disabled={!isLinkUp}
          onPress={() => session.sendAction({member, request: pendingRequest})}
        />
      </>
    );
  }
  return (
    <>
      <OfflineNotice message="Points need a connection." />
      <ErrorText message={error && getErrorMessage(error)} />
      {hasErrorReason(error, 'scan-expired', 'scan-used') ? (
        <Button
          size={size}
          icon={ScanLine}
          label="Scan again"
          onPress={session.showCamera}
        />
      ) : (
        <Button
          size={size}
          icon={icon}
          label={label}
          disabled={!request || !isOnline}
          isLoading={isSending}
          onPress={() => request && session.sendAction({member, request})}
        />
      )}
    </>
  );
};
