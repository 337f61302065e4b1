import {useSendAction} from '@/hooks/useSendAction';
import type {Contribution} from '@/offline/PendingAction';

import {ConfirmSheet} from './ConfirmSheet';

const WORDING = {
  deleteRestroom: {
    noun: 'pin',
    description: 'It disappears from the map for everyone.',
  },
  deleteNote: {noun: 'note', description: 'It disappears for everyone.'},
  deleteStory: {noun: 'story', description: 'It disappears for everyone.'},
};

export type Deletion = Extract<Contribution, {kind: keyof typeof WORDING}>;

interface DeleteSheetProps {
  /** Null hides the sheet. */
  deletion: Deletion | null;
  onClose: () => void;
  /** Called at once: the record is hidden while its deletion is pending. */
  onConfirm?: () => void;
}

export function DeleteSheet({deletion, onClose, onConfirm}: DeleteSheetProps) {
  const sendAction = useSendAction();
  const {noun, description} = WORDING[deletion?.kind ?? 'deleteNote'];
  return (
    <ConfirmSheet
      isVisible={deletion !== null}
      title={`Delete this ${noun}?`}
      description={`${description} This can’t be undone.`}
      confirmLabel={`Delete ${noun}`}
      isDestructive
      onClose={onClose}
      onConfirm={() => {
        if (deletion) {
          sendAction(deletion);
        }
        onClose();
        onConfirm?.();
      }}
    />
  );
}
