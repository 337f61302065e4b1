import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ComponentProps} from 'react';
import {match} from 'ts-pattern';

import EmptyMapIllustration from '@/assets/illustrations/il_empty_map.svg';
import {StateMessage} from '@/components/StateMessage';
import {formatDistance} from '@/domain/distance';
import {EMPTY_STATE_RADIUS_METERS} from '@/domain/goNow';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useMe} from '@/hooks/useMe';

import type {NoRestroomState} from '../hooks/useGoNowState';
import type {RestroomFetching} from '../hooks/useRestroomFetching';

interface NoRestroomMessageProps {
  state: NoRestroomState;
  fetching: RestroomFetching;
  hasArtwork: boolean;
  hasDescription?: boolean;
  onAddRestroom: () => void;
  className?: string;
}

export function NoRestroomMessage({
  state,
  fetching,
  hasArtwork,
  hasDescription = true,
  onAddRestroom,
  className,
}: NoRestroomMessageProps) {
  const units = useDistanceUnits();
  const isOnline = useIsOnline();
  const addPinPoints = useMe().data?.availablePoints.addPin;

  const invitation = addPinPoints
    ? `The first pin here earns you ${addPinPoints} points.`
    : 'Know one? Put it on the map.';
  const {icon, illustration, description, ...message} = match(state.kind)
    .returnType<ComponentProps<typeof StateMessage>>()
    .with('empty', () => ({
      illustration: <EmptyMapIllustration />,
      title: 'No restrooms known nearby – add one',
      description: `Nothing is mapped within ${formatDistance(EMPTY_STATE_RADIUS_METERS, units)}.\n${invitation}`,
      action: {label: 'Add a restroom', icon: Plus, onPress: onAddRestroom},
    }))
    .with('allUnavailable', () => ({
      icon: Moon,
      title: 'Nothing open nearby right now',
      description: 'Every restroom we know here is closed or reported gone.',
    }))
    .with('notSaved', () => ({
      icon: CloudOff,
      tone: 'neutral',
      title: isOnline
        ? 'We couldn’t load restrooms'
        : 'No saved restrooms here',
      description: isOnline
        ? 'Loopin isn’t answering, and nothing is saved for this area yet.'
        : 'You’re offline, and this area isn’t saved yet.',
      action: {
        label: 'Try again',
        icon: RefreshCw,
        isLoading: fetching.isFetching,
        onPress: fetching.retry,
      },
    }))
    .exhaustive();
  useAnnouncement(message.title);

  return (
    <StateMessage
      {...message}
      {...(hasArtwork && {icon, illustration})}
      description={hasDescription ? description : undefined}
      className={className}
    />
  );
}
