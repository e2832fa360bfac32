import {useEffect, useState} from 'react';
import {usePermission} from './usePermission';

/** Shows the system prompt once, when a camera screen first needs it. */
export const useCameraAccess = (): 'pending' | 'granted' | 'denied' => {
  const {status, request} = usePermission('camera');
  const [hasPrompted, setHasPrompted] = useState(false);
  const shouldPrompt = status === 'requestable' && !hasPrompted;

  useEffect(() => {
    if (shouldPrompt) {
      request().then(() => setHasPrompted(true));
    }
  }, [shouldPrompt, request]);

  if (status === null || shouldPrompt) {
    return 'pending';
  }
  return status === 'granted' ? 'granted' : 'denied';
};
