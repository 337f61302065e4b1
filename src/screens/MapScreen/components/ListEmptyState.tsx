import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import {NoFilterMatchMessage} from '@/components/NoFilterMatchMessage';
import {SkeletonList} from '@/components/SkeletonList';
import {StateMessage} from '@/components/StateMessage';

import type {GoNowState} from '../hooks/useGoNowState';
import type {RestroomFetching} from '../hooks/useRestroomFetching';

interface ListEmptyStateProps {
  isFilteredOut: boolean;
  goNowState: GoNowState;
  fetching: RestroomFetching;
  onRequestLocation: () => void;
}

export function ListEmptyState({
  isFilteredOut,
  goNowState,
  fetching,
  onRequestLocation,
}: ListEmptyStateProps) {
  if (isFilteredOut) {
    return <NoFilterMatchMessage />;
  }
  if (fetching.isFetching || goNowState.kind === 'locating') {
    return <SkeletonList />;
  }
  if (goNowState.kind === 'locationNeeded') {
    return (
      <StateMessage
        icon={MapPinOff}
        title="Where should we look?"
        description="Use your location to list the nearest restrooms, or move the map to an area."
        action={{label: 'Use my location', onPress: onRequestLocation}}
      />
    );
  }
  // The banner above the list already explains a failed read.
  return fetching.hasFailed ? null : (
    <StateMessage
      icon={MapPinOff}
      tone="neutral"
      title="No restrooms known in this area"
      description="Move the map to look elsewhere, or add one that you know."
    />
  );
}
