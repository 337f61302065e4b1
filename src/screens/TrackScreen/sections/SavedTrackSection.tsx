import {useNavigation} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {useMemo, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {filtersAtom} from '@/atoms/filtersAtom';
import {hasActiveFilter} from '@/domain/filters';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {type SavedTrack, savedTrackAtom} from '@/offline/restroomCache';
import {SHADOWS} from '@/theme/shadows';

import {NoPassesMessage} from '../components/NoPassesMessage';
import type {TrackImport} from '../hooks/useTrackImport';
import {useTrackPasses} from '../hooks/useTrackPasses';
import {TimelineSection} from './TimelineSection';
import {PANEL_OVERLAP, TrackMapSection} from './TrackMapSection';
import {TrackSummarySection} from './TrackSummarySection';

const MAP_HEIGHT_FRACTION = 0.4;

interface SavedTrackSectionProps {
  track: SavedTrack;
  trackImport: TrackImport;
}

export function SavedTrackSection({
  track,
  trackImport,
}: SavedTrackSectionProps) {
  const navigation = useNavigation();
  const {width, height} = useWindowDimensions();
  const filters = useAtomValue(filtersAtom);
  const setSavedTrack = useSetAtom(savedTrackAtom);
  const trackPasses = useTrackPasses(track);
  const [isRemovalPending, setIsRemovalPending] = useState(false);
  const mapSize = useMemo(
    () => ({width, height: Math.round(height * MAP_HEIGHT_FRACTION)}),
    [width, height],
  );

  function openRestroom(restroomId: string): void {
    navigation.navigate('RestroomDetail', {restroomId});
  }

  return (
    <>
      <TrackMapSection
        key={track.fetchedAt}
        track={track}
        trackPasses={trackPasses}
        size={mapSize}
        onRestroomPress={openRestroom}
      />
      <View
        className="flex-1 overflow-hidden rounded-t-card bg-surface"
        style={[SHADOWS.sheet, {marginTop: -PANEL_OVERLAP}]}>
        <TimelineSection
          trackPasses={trackPasses}
          trackLengthMeters={track.lengthMeters}
          header={
            <TrackSummarySection
              track={track}
              trackPasses={trackPasses}
              onRemove={() => setIsRemovalPending(true)}
            />
          }
          emptyState={
            <NoPassesMessage
              track={track}
              isFilteredOut={track.items.length > 0 && hasActiveFilter(filters)}
              trackImport={trackImport}
            />
          }
          onRestroomPress={openRestroom}
        />
      </View>
      <ConfirmSheet
        isVisible={isRemovalPending}
        isDestructive
        title="Remove this route?"
        description="Its restrooms will no longer be saved for offline use. Your GPX file stays as it is."
        confirmLabel="Remove"
        onConfirm={() => setSavedTrack(null)}
        onClose={() => setIsRemovalPending(false)}
      />
    </>
  );
}
