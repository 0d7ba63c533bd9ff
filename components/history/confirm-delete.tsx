import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { discardSharedFile } from '@/services/sharing/share-file';
import { notify } from '@/store/notice-store';

type ConfirmDeleteProps = {
  title: string;
  message: string;
  action: string;
  /** The toast that follows. */
  done: string;
  onDelete(): Promise<void>;
  onClose(): void;
};

export function ConfirmDelete({
  title,
  message,
  action,
  done,
  onDelete,
  onClose,
}: ConfirmDeleteProps) {
  function confirm() {
    onClose();
    // The last exported file holds names and notes too.
    onDelete()
      .then(discardSharedFile)
      .then(
        () => notify(done),
        (error: Error) => notify(`Deleting failed. ${error.message}`, 'error'),
      );
  }

  return (
    <Dialog title={title} message={message} onCancel={onClose}>
      <Button label={action} variant="danger" onPress={confirm} />
    </Dialog>
  );
}
