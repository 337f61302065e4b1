import {useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';

import type {RestroomDetailState} from '@/hooks/useRestroomDetail';

import {ErrorState} from './ErrorState';
import {StateMessage} from './StateMessage';

function RemovedMessage() {
  const navigation = useNavigation();
  return (
    <StateMessage
      icon={MapPinOff}
      tone="neutral"
      title="This restroom was removed"
      description="It’s no longer on the map, and Go Now won’t offer it."
      action={{
        label: 'Back to the map',
        onPress: () => navigation.navigate('Map', undefined, {pop: true}),
      }}
    />
  );
}

interface RestroomPlaceholderProps {
  state: RestroomDetailState;
  skeleton: ReactNode;
}

/** Fills a screen whose restroom is removed, failed to load or is still loading. */
export function RestroomPlaceholder({
  state: {isRemoved, error, refetch},
  skeleton,
}: RestroomPlaceholderProps) {
  if (isRemoved) {
    return <RemovedMessage />;
  }
  return error ? (
    <ErrorState
      title="We couldn’t load this restroom"
      error={error}
      onRetry={refetch}
    />
  ) : (
    skeleton
  );
}
