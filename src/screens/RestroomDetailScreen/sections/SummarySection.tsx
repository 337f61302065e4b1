import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import {View} from 'react-native';

import PermanentGlyph from '@/assets/icons/ic_glyph_permanent.svg';
import PortableGlyph from '@/assets/icons/ic_glyph_portable.svg';
import type {BadgeProps} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Notice} from '@/components/Notice';
import {RestroomBadges, listStatusBadges} from '@/components/RestroomBadges';
import {Text} from '@/components/Text';
import {formatCount, formatNumber} from '@/domain/plural';
import {formatRestroomName} from '@/domain/restroomName';
import {formatLastVerified, isStale} from '@/domain/verification';
import {useNow} from '@/hooks/useNow';
import {useOpenStateLabel} from '@/hooks/useOpenStateLabel';
import {useTripLabels} from '@/hooks/useTripLabels';

import type {SectionProps} from '../SectionProps';

const TYPE_BADGES = {
  permanent: {label: 'Permanent', tone: 'primary', icon: PermanentGlyph},
  portable: {label: 'Portable', tone: 'warning', icon: PortableGlyph},
} satisfies Record<string, BadgeProps>;

export function SummarySection({
  restroom,
  detail,
  viewer,
  hasError,
}: SectionProps & {hasError: boolean}) {
  const now = useNow();
  const trip = useTripLabels(restroom);
  const openState = useOpenStateLabel(restroom);
  const badges: (BadgeProps | false | null)[] = [
    TYPE_BADGES[restroom.type],
    openState && {
      label: openState.text,
      tone: openState.isOpen ? 'success' : 'danger',
    },
    ...listStatusBadges(restroom, now),
    viewer.isRatingPending && {label: 'Rating pending', icon: RefreshCw},
    viewer.pendingVerification !== null && {
      label: 'Verification pending',
      icon: RefreshCw,
    },
  ];
  const {ratingAvg, ratingCount, status, goneReports} = restroom;

  return (
    <View className="gap-2">
      <RestroomBadges badges={badges.filter(badge => !!badge)} />
      <Text role="heading" className="font-bold text-headline">
        {formatRestroomName(restroom)}
      </Text>
      <View className="-mt-1 flex-row flex-wrap items-center gap-x-3">
        {trip && (
          <Text
            aria-label={trip.accessibilityLabel}
            className="font-semibold text-label">
            {trip.distance} {trip.direction.abbreviation}
          </Text>
        )}
        {ratingCount > 0 && (
          <View className="flex-row items-center gap-1">
            <Icon source={Star} size={14} color="pin-portable" isFilled />
            <Text
              aria-label={`Rated ${ratingAvg.toFixed(1)} out of 5, ${formatCount(ratingCount, 'rating')}`}
              className="text-label text-text-secondary">
              <Text className="font-semibold text-label">
                {ratingAvg.toFixed(1)}
              </Text>{' '}
              ({formatNumber(ratingCount)})
            </Text>
          </View>
        )}
        <Text className="text-label text-text-secondary">
          {formatLastVerified(restroom, now)}
        </Text>
      </View>
      {status === 'hidden' && (
        <Notice
          tone="warning"
          icon={EyeOff}
          message="This pin was flagged and is hidden. Only you and moderators can see it."
        />
      )}
      {status === 'reportedGone' && (
        <Notice
          tone="danger"
          message="Visitors say this one is gone, so Go Now skips it. If it’s still here, verify it."
        />
      )}
      {status === 'active' && goneReports > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(goneReports, 'visitor')} reported it gone.`}
        />
      )}
      {status === 'active' && goneReports === 0 && isStale(restroom, now) && (
        <Notice message="Nobody has confirmed this one in a while." />
      )}
      {hasError && !detail && (
        <Notice
          icon={CloudOff}
          message="Showing the details saved on this phone."
        />
      )}
    </View>
  );
}
