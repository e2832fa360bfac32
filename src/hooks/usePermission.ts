import {useCallback, useEffect, useState} from 'react';
import {useRuntime} from '../context/RuntimeContext';
import type {PermissionName, PermissionStatus} from '../services/Permissions';
import {useIsScreenActive} from './useIsScreenActive';

export interface PermissionState {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  isDenied: boolean;
  request(): Promise<PermissionStatus>;
}

/** Checks again whenever the screen becomes active, as on return from Settings. */
export const usePermission = (name: PermissionName): PermissionState => {
  const {permissions} = useRuntime();
  const isActive = useIsScreenActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isActive) {
      permissions.getStatus(name).then(setStatus, () => setStatus('blocked'));
    }
  }, [isActive, name, permissions]);

  const request = useCallback(async () => {
    const result = await permissions
      .request(name)
      .catch(() => 'blocked' as const);
    setStatus(result);
    return result;
  }, [name, permissions]);

  return {status, isDenied: status !== null && status !== 'granted', request};
};
