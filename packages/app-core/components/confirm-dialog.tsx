import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

type Props = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ cancelLabel = 'Cancel', ...props }: Props) {
  return (
    <Sheet title={props.title} visible={props.visible} onClose={props.onCancel}>
      <Text tone="muted">{props.message}</Text>
      {props.error !== undefined && <Notice kind="error" message={props.error} />}
      <Button
        variant="danger"
        label={props.confirmLabel}
        busy={props.busy}
        onPress={props.onConfirm}
      />
      <Button label={cancelLabel} onPress={props.onCancel} />
    </Sheet>
  );
}
