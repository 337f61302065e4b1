import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import {View} from 'react-native';

import type {KnownRestroom} from '@/domain/KnownRestroom';
import {isReportedLocked} from '@/domain/verification';
import {mergeClasses} from '@/theme/mergeClasses';

import {Badge, type BadgeProps} from './Badge';

export const BADGES = {
  pending: {label: 'Pending', icon: RefreshCw},
  hidden: {label: 'Hidden from others', tone: 'warning', icon: EyeOff},
  gone: {label: 'Reported gone', tone: 'danger', icon: Ban},
  locked: {label: 'Reported locked', tone: 'warning', icon: Lock},
  customers: {label: 'Customers only', tone: 'warning', icon: Store},
  key: {label: 'Key needed', tone: 'warning', icon: KeyRound},
  portable: {label: 'Portable', tone: 'warning'},
  free: {label: 'Free', tone: 'success'},
  paid: {label: 'Paid'},
  wheelchair: {label: 'Wheelchair', tone: 'primary', icon: Accessibility},
  changingTable: {label: 'Changing table', tone: 'primary', icon: Baby},
} satisfies Record<string, BadgeProps>;

/** Returns the badges for what may keep the user out, and for an unsent or hidden pin. */
export function listStatusBadges(
  restroom: KnownRestroom,
  now: number,
): BadgeProps[] {
  return [
    restroom.isPending === true && BADGES.pending,
    restroom.status === 'hidden' && BADGES.hidden,
    restroom.status === 'reportedGone' && BADGES.gone,
    isReportedLocked(restroom, now) && BADGES.locked,
    restroom.accessRestriction === 'customers' && BADGES.customers,
    restroom.accessRestriction === 'key' && BADGES.key,
  ].filter(badge => badge !== false);
}

export function listRestroomBadges(
  restroom: KnownRestroom,
  now: number,
): BadgeProps[] {
  const attributeBadges = [
    restroom.type === 'portable' && BADGES.portable,
    restroom.fee !== 'unknown' && BADGES[restroom.fee],
    restroom.wheelchair === 'yes' && BADGES.wheelchair,
    restroom.changingTable === 'yes' && BADGES.changingTable,
  ].filter(badge => badge !== false);
  return [...attributeBadges, ...listStatusBadges(restroom, now)];
}

interface RestroomBadgesProps {
  badges: BadgeProps[];
  className?: string;
}

export function RestroomBadges({badges, className}: RestroomBadgesProps) {
  if (badges.length === 0) {
    return null;
  }
  return (
    <View className={mergeClasses('flex-row flex-wrap gap-1.5', className)}>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
