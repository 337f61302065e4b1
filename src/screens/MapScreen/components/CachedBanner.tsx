import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {type Area, containsPoint} from '@/domain/geometry';
import {formatCount} from '@/domain/plural';
import {formatRelativeTime} from '@/domain/relativeTime';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useNow} from '@/hooks/useNow';
import {coversArea} from '@/offline/RestroomSnapshot';
import {pendingActionsAtom} from '@/offline/actionAtoms';
import {
  nearbySnapshotAtom,
  savedTrackAtom,
  viewportSnapshotAtom,
} from '@/offline/restroomCache';
import {ColorSchemeScope} from '@/theme/ColorSchemeScope';
import {SHADOWS} from '@/theme/shadows';
import {useTheme} from '@/theme/useTheme';

import {useIsNarrow} from '../hooks/useIsNarrow';
import type {RestroomFetching} from '../hooks/useRestroomFetching';

/** Returns when the restrooms in `viewport` were fetched, if any were. */
function useFetchedAt(viewport: Area): number | undefined {
  const nearbySnapshot = useAtomValue(nearbySnapshotAtom);
  const viewportSnapshot = useAtomValue(viewportSnapshotAtom);
  const track = useAtomValue(savedTrackAtom);

  const snapshot = [nearbySnapshot, viewportSnapshot].find(candidate =>
    coversArea(candidate, {center: viewport.center, radiusMeters: 0}),
  );
  const isTrackInView = track?.items.some(({restroom}) =>
    containsPoint(viewport, restroom),
  );
  return snapshot?.fetchedAt ?? (isTrackInView ? track?.fetchedAt : undefined);
}

interface CachedBannerProps {
  viewport: Area;
  fetching: RestroomFetching;
}

export function CachedBanner({viewport, fetching}: CachedBannerProps) {
  const {colorScheme} = useTheme();
  const isNarrow = useIsNarrow();
  const now = useNow();
  const isOnline = useIsOnline();
  const fetchedAt = useFetchedAt(viewport);
  const pendingActions = useAtomValue(pendingActionsAtom);

  const cause = isOnline ? 'Can’t refresh' : 'Offline';
  const title =
    fetchedAt === undefined
      ? `${cause} · No saved restrooms here`
      : `${cause} · showing cached pins`;
  const pendingNoun = pendingActions.every(
    ({kind}) => kind === 'createRestroom',
  )
    ? 'pin'
    : 'change';
  const details = [
    fetchedAt !== undefined && `Updated ${formatRelativeTime(fetchedAt, now)}`,
    pendingActions.length > 0 &&
      `${formatCount(pendingActions.length, pendingNoun)} to sync`,
  ]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(title);

  return (
    <ColorSchemeScope colorScheme={colorScheme === 'dark' ? 'light' : 'dark'}>
      <View
        className="flex-row items-center gap-2.5 rounded-banner bg-background px-4 py-2"
        style={SHADOWS.control}>
        {!isNarrow && <Icon source={CloudOff} />}
        <View accessible className="flex-1">
          <Text className="font-semibold text-label">{title}</Text>
          {details !== '' && <Text className="text-meta">{details}</Text>}
        </View>
        <Button
          label="Retry"
          variant="link"
          isLoading={fetching.isFetching}
          onPress={fetching.retry}
        />
      </View>
    </ColorSchemeScope>
  );
}
