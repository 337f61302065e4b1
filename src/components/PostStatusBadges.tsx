import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type {KnownNote} from '@/offline/applyPendingPosts';

import type {BadgeProps} from './Badge';
import {RestroomBadges} from './RestroomBadges';

const PENDING_BADGE: BadgeProps = {label: 'Pending', icon: RefreshCw};
const HIDDEN_BADGE: BadgeProps = {
  label: 'Hidden from others',
  tone: 'warning',
  icon: EyeOff,
};

export function PostStatusBadges({
  post,
}: {
  post: Pick<KnownNote, 'status' | 'isPending'>;
}) {
  const badges = [
    post.isPending === true && PENDING_BADGE,
    post.status === 'hidden' && HIDDEN_BADGE,
  ];
  return <RestroomBadges badges={badges.filter(badge => badge !== false)} />;
}
