import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useAppNavigation} from '../../../navigation/routes';

export interface UnsavedChangesGuard {
  /** The confirmation, which the screen must render. */
  sheet: ReactNode;
  setDirty(isDirty: boolean): void;
  /** Runs an action that closes the form, asking first if it has changes. */
  runGuarded(action: () => void): void;
  /** Runs an action that closes the form after a save or a delete. */
  runUnguarded(action: () => void): void;
}

/** Also guards the back button and the swipe back. */
export const useUnsavedChangesGuard = (): UnsavedChangesGuard => {
  const navigation = useAppNavigation();
  const [isDirty, setIsDirty] = useState(false);
  // A save navigates before the next render, so the guard also needs a ref.
  const isDirtyRef = useRef(false);
  const [deferredAction, setDeferredAction] = useState<{run(): void} | null>(
    null,
  );

  const setDirty = useCallback((value: boolean) => {
    isDirtyRef.current = value;
    setIsDirty(value);
  }, []);

  const runGuarded = (action: () => void) =>
    isDirtyRef.current ? setDeferredAction({run: action}) : action();

  const runUnguarded = (action: () => void) => {
    setDirty(false);
    setDeferredAction(null);
    action();
  };

  usePreventRemove(isDirty, ({data}) =>
    runGuarded(() => navigation.dispatch(data.action)),
  );

  const sheet = deferredAction && (
    <ConfirmSheet
      isDestructive
      title="Discard your changes?"
      message="They haven’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => runUnguarded(deferredAction.run)}
      onClose={() => setDeferredAction(null)}
    />
  );
  return {sheet, setDirty, runGuarded, runUnguarded};
};
