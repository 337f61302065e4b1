import {NoFilterMatchMessage} from '@/components/NoFilterMatchMessage';
import {StateMessage} from '@/components/StateMessage';
import {formatDistance} from '@/domain/distance';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import type {SavedTrack} from '@/offline/restroomCache';

import {type TrackImport, WIDE_CORRIDOR_METERS} from '../hooks/useTrackImport';

interface NoPassesMessageProps {
  track: SavedTrack;
  isFilteredOut: boolean;
  trackImport: TrackImport;
}

export function NoPassesMessage({
  track,
  isFilteredOut,
  trackImport: {widenCorridor, pickFile},
}: NoPassesMessageProps) {
  const units = useDistanceUnits();

  if (isFilteredOut) {
    return <NoFilterMatchMessage />;
  }
  return (
    <StateMessage
      title="No restrooms along this route"
      description={`We don’t know of any within ${formatDistance(track.corridorMeters, units)} of it. Plan a stop before you leave.`}
      action={
        widenCorridor
          ? {
              label: `Look up to ${formatDistance(WIDE_CORRIDOR_METERS, units)} away`,
              onPress: widenCorridor,
            }
          : {label: 'Choose another file', onPress: pickFile}
      }
      className="py-6"
    />
  );
}
