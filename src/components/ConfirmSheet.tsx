import {useMutation} from '@tanstack/react-query';
import type {FC, PropsWithChildren} from 'react';
import {getErrorMessage} from '../../domain/errorMessages';
import {Button} from './Button';
import {ErrorText} from './Field';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  /** Names the outcome, as in "Delete post". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm(): unknown;
}

export const ConfirmSheet: FC<PropsWithChildren<ConfirmSheetProps>> = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  children,
}) => {
  const confirmation = useMutation({mutationFn: async () => onConfirm()});
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {children}
      <ErrorText
        message={confirmation.error && getErrorMessage(confirmation.error)}
      />
      <Button
        tone={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.mutate(undefined, {onSuccess: onClose})}
      />
      <Button
        tone="outline"
        label={cancelLabel}
        disabled={confirmation.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
};
