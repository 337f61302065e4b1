import type {DiscardGuard} from '@/hooks/useDiscardGuard';

import {ConfirmSheet} from './ConfirmSheet';

export function DiscardSheet({guard}: {guard: DiscardGuard}) {
  return (
    <ConfirmSheet
      isVisible={guard.isConfirming}
      title="Discard your changes?"
      description="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.confirmDiscard}
      onClose={guard.cancelDiscard}
    />
  );
}
