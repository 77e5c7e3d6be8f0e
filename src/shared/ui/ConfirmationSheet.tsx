import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { RequestError } from './RequestError';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
  /** The error of the confirmed request, if it failed. */
  error?: Error | null;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isBusy,
  error,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <Text color="textSecondary" style={{ marginBottom: 6 }}>
        {message}
      </Text>
      <RequestError error={error} />
      <Button label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
      <Button label={cancelLabel} onPress={sheetProps.onClose} variant="secondary" />
    </BottomSheet>
  );
}
