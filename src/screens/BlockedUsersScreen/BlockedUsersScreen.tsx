import UserCheck from 'lucide-react-native/icons/user-check';

import {describeError} from '@/api/describeError';
import {ActionRow} from '@/components/ActionRow';
import {PagedListView} from '@/components/PagedListView';
import {RankBadge} from '@/components/RankBadge';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StateMessage} from '@/components/StateMessage';
import {useBlockedUsers} from '@/hooks/useBlockedUsers';
import {useToast} from '@/hooks/useToast';
import {useUnblockUser} from '@/hooks/useUnblockUser';

export function BlockedUsersScreen() {
  const list = useBlockedUsers();
  const unblock = useUnblockUser();
  const showToast = useToast();
  return (
    <ScreenLayout title="Blocked users">
      <PagedListView
        list={list}
        errorTitle="We couldn’t load this list"
        emptyState={
          <StateMessage
            icon={UserCheck}
            title="You haven’t blocked anyone"
            description="To stop seeing someone’s notes and stories, tap the flag on one of them."
          />
        }
        renderItem={({id, displayName, rank}) => (
          <ActionRow
            artwork={<RankBadge rankId={rank.id} size={40} />}
            title={displayName}
            description={rank.name}
            actionLabel="Unblock"
            isLoading={unblock.isPending && unblock.variables === id}
            onAction={() =>
              unblock.mutateAsync(id).then(
                () => showToast(`${displayName} is unblocked.`, 'success'),
                error => showToast(describeError(error), 'error'),
              )
            }
          />
        )}
      />
    </ScreenLayout>
  );
}
