import {useAppDependencies} from '@/hooks/useAppDependencies';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {FailedAction} from '@/offline/PendingAction';

interface DiscardActionSheetProps {
  failedAction: FailedAction | null;
  onClose: () => void;
}

export function DiscardActionSheet({
  failedAction,
  onClose,
}: DiscardActionSheetProps) {
  const {actionQueue} = useAppDependencies();

  function discardAction() {
    if (failedAction !== null) {
      actionQueue.discardFailedAction(failedAction.action.id);
    }
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={failedAction !== null}
      title="Discard this change?"
      description="It will be removed from this phone, with anything listed under it. You can’t undo this."
      confirmLabel="Discard change"
      cancelLabel="Keep it"
      onConfirm={discardAction}
      onClose={onClose}
    />
  );
}
