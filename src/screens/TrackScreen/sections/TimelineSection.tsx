import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';

import type {TrackPass, TrackRange} from '@/domain/trackGap';
import {useBottomPadding} from '@/hooks/useBottomPadding';

import {GapRow} from '../components/GapRow';
import {PassRow} from '../components/PassRow';
import type {TrackPasses} from '../hooks/useTrackPasses';

type TimelineEntry = TrackPass | 'gap';

interface TimelineSectionProps {
  trackPasses: TrackPasses;
  trackLengthMeters: number;
  header: ReactElement;
  emptyState: ReactElement;
  onRestroomPress: (restroomId: string) => void;
}

function listEntries(passes: TrackPass[], gap: TrackRange): TimelineEntry[] {
  if (passes.length === 0) {
    return [];
  }
  const isBeforeGap = ({distanceAlongMeters}: TrackPass): boolean =>
    distanceAlongMeters <= gap.startMeters;
  return [
    ...passes.filter(isBeforeGap),
    'gap',
    ...passes.filter(pass => !isBeforeGap(pass)),
  ];
}

function getEntryKey(entry: TimelineEntry): string {
  return entry === 'gap'
    ? entry
    : `${entry.restroom.id}:${entry.distanceAlongMeters}`;
}

export function TimelineSection({
  trackPasses: {passes, longestGap},
  trackLengthMeters,
  header,
  emptyState,
  onRestroomPress,
}: TimelineSectionProps) {
  const paddingBottom = useBottomPadding();
  const entries = listEntries(passes, longestGap);
  return (
    <FlashList
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={entry => (entry === 'gap' ? entry : 'pass')}
      renderItem={({item, index}) =>
        item === 'gap' ? (
          <GapRow gap={longestGap} trackLengthMeters={trackLengthMeters} />
        ) : (
          <PassRow
            pass={item}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onPress={onRestroomPress}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom}}
    />
  );
}
