import AppText from './AppText';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';

/**
 * Asks before an action that cannot be undone; `message` names what is lost.
 * It stays open after `onConfirm`, to show `loading` and `error`, until the caller closes it.
 */
const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onDismiss,
  destructive = true,
  confirmVariant = destructive ? 'danger' : 'primary',
  loading = false,
  error,
  children,
  ...sheetProps
}) => (
  <Sheet onDismiss={onDismiss} {...sheetProps}>
    {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
    {children}
    {Boolean(error) && <Notice tone="error" message={error} />}
    <Button
      variant={confirmVariant}
      label={confirmLabel}
      loading={loading}
      onPress={() => onConfirm()}
    />
    <Button variant="secondary" label={cancelLabel} onPress={() => onDismiss()} />
  </Sheet>
);

export default ConfirmSheet;
