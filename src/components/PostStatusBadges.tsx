import type {KnownNote} from '@/offline/applyPendingPosts';

import {BADGES, RestroomBadges} from './RestroomBadges';

export function PostStatusBadges({
  post,
}: {
  post: Pick<KnownNote, 'status' | 'isPending'>;
}) {
  const badges = [
    post.isPending === true && BADGES.pending,
    post.status === 'hidden' && BADGES.hidden,
  ];
  return <RestroomBadges badges={badges.filter(badge => badge !== false)} />;
}
