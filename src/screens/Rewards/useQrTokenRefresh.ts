import {useEffect} from 'react';
import {useRuntime} from '../../context/RuntimeContext';
import {useIsLinkUp} from '../../hooks/useConnection';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';

/** Requests tokens for `perkId` only while this screen is in front. */
export const useQrTokenRefresh = (perkId: string | null): void => {
  const {qrTokens} = useRuntime();
  const isLinkUp = useIsLinkUp();
  const isEnabled = useIsScreenActive() && isLinkUp;
  useEffect(
    () => (isEnabled ? qrTokens.keepFresh(perkId) : undefined),
    [qrTokens, perkId, isEnabled],
  );
};
