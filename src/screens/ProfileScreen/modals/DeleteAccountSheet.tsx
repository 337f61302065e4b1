import MapPin from 'lucide-react-native/icons/map-pin';

import {describeError} from '@/api/describeError';
import {Notice} from '@/components/Notice';
import {useDeleteAccount} from '@/hooks/useDeleteAccount';
import {useToast} from '@/hooks/useToast';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {SheetControlProps} from '@/modals/Sheet';

export function DeleteAccountSheet({isVisible, onClose}: SheetControlProps) {
  const showToast = useToast();
  const deletion = useDeleteAccount();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete your account?"
      description="Your profile, points, ratings, notes, stories and high-fives are deleted at once, and every phone and watch is signed out. This can’t be undone."
      confirmLabel="Delete account"
      isDestructive
      isLoading={deletion.isPending}
      errorMessage={deletion.error ? describeError(deletion.error) : undefined}
      onClose={() => {
        deletion.reset();
        onClose();
      }}
      // Success unmounts this sheet, which would drop a callback given to `mutate`.
      onConfirm={() =>
        deletion.mutateAsync().then(
          () => showToast('Your account and data are deleted.', 'success'),
          () => undefined,
        )
      }>
      <Notice
        icon={MapPin}
        message="Your pins stay on the map, without your name."
      />
    </ConfirmSheet>
  );
}
