import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import {FilterChips} from '@/components/FilterChips';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {formatTrackDistance} from '@/domain/distance';
import {formatCount} from '@/domain/plural';
import {formatGapLength} from '@/domain/trackGap';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import type {SavedTrack} from '@/offline/restroomCache';

import type {TrackPasses} from '../hooks/useTrackPasses';

interface TrackSummarySectionProps {
  track: SavedTrack;
  trackPasses: TrackPasses;
  onRemove: () => void;
}

export function TrackSummarySection({
  track,
  trackPasses: {restrooms, longestGap},
  onRemove,
}: TrackSummarySectionProps) {
  const units = useDistanceUnits();
  const usableCount = restrooms.filter(
    ({status}) => status === 'active',
  ).length;
  const summary = `${formatTrackDistance(track.lengthMeters, units)} · ${formatCount(usableCount, 'restroom')} along the way`;
  const gapSummary = `Longest gap ${formatGapLength(longestGap, units)}`;
  useAnnouncement(`${summary}. ${gapSummary}`);

  return (
    <View className="gap-1 pb-1 pt-4">
      <View className="flex-row pl-5 pr-2">
        <View className="flex-1">
          <Text
            role="heading"
            numberOfLines={2}
            className="font-bold text-title">
            {track.name ?? 'Your route'}
          </Text>
          <Text className="text-label text-text-secondary">{summary}</Text>
          <Text className="text-label text-text-secondary">
            {gapSummary} · Saved for offline
          </Text>
        </View>
        <IconButton
          icon={Trash}
          iconSize={20}
          color="text-secondary"
          label="Remove route"
          onPress={onRemove}
          className="-mt-2"
        />
      </View>
      {track.items.length > 0 && <FilterChips />}
    </View>
  );
}
