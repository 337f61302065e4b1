import {describeError} from '@/api/describeError';
import {Notice} from '@/components/Notice';
import {formatCount} from '@/domain/plural';
import {useSignOut} from '@/hooks/useSignOut';
import {useUnsentActionCount} from '@/hooks/useUnsentActionCount';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {SheetControlProps} from '@/modals/Sheet';

export function SignOutSheet(props: SheetControlProps) {
  const signOut = useSignOut();
  const unsentCount = useUnsentActionCount();
  return (
    <ConfirmSheet
      {...props}
      title="Sign out?"
      description="The map and Go Now keep working. Your points stay with your account."
      confirmLabel="Sign out"
      isLoading={signOut.isPending}
      errorMessage={signOut.error ? describeError(signOut.error) : undefined}
      onConfirm={() => signOut.mutate()}>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          message={`You have ${formatCount(unsentCount, 'contribution')} not sent yet. Nothing is sent until you sign in on this phone again.`}
        />
      )}
    </ConfirmSheet>
  );
}
