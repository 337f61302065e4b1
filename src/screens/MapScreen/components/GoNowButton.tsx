import Navigation from 'lucide-react-native/icons/navigation';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {Icon} from '@/components/Icon';
import {Spinner} from '@/components/Spinner';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatRestroomName} from '@/domain/restroomName';
import {useTripLabels} from '@/hooks/useTripLabels';
import {mergeClasses} from '@/theme/mergeClasses';
import {SHADOWS} from '@/theme/shadows';

import type {GoNowState} from '../hooks/useGoNowState';
import {useIsNarrow} from '../hooks/useIsNarrow';

const MAX_SHORT_NAME_LENGTH = 16;

interface GoNowButtonProps {
  state: GoNowState;
  isFloating: boolean;
  onPress: () => void;
}

function getSubject(state: GoNowState): string {
  return match(state)
    .with({kind: 'found'}, ({nearest}) => formatRestroomName(nearest.restroom))
    .with({kind: 'locating'}, () => 'Finding your location…')
    .with({kind: 'locationNeeded'}, () => 'Location needed')
    .with({kind: 'loading'}, () => 'Looking for restrooms…')
    .with({kind: 'empty'}, () => 'No restroom in range')
    .with({kind: 'allUnavailable'}, () => 'Nothing open right now')
    .with({kind: 'notSaved'}, () => 'Needs a connection here')
    .exhaustive();
}

export function GoNowButton({state, isFloating, onPress}: GoNowButtonProps) {
  const isNarrow = useIsNarrow();
  const trip = useTripLabels(
    state.kind === 'found' ? state.nearest.restroom : undefined,
  );
  const subject = getSubject(state);
  const hasRoomForEstimate =
    !isNarrow && subject.length <= MAX_SHORT_NAME_LENGTH;
  const isEnabled = state.kind === 'found' || state.kind === 'locationNeeded';
  const isBusy = state.kind === 'locating' || state.kind === 'loading';
  const textClass = isEnabled ? 'text-on-primary' : 'text-text-secondary';

  return (
    <Touchable
      aria-label={['Go Now', subject, trip?.accessibilityLabel]
        .filter(Boolean)
        .join(', ')}
      aria-busy={isBusy}
      disabled={!isEnabled}
      onPress={onPress}
      style={isFloating && SHADOWS.goNow}
      className={mergeClasses(
        'min-h-[72px] flex-row items-center gap-3 rounded-card py-2.5 pl-5 pr-3',
        isEnabled ? 'bg-primary' : 'bg-surface-muted',
      )}>
      <View className="flex-1">
        <Text className={mergeClasses('font-bold text-title', textClass)}>
          Go Now
        </Text>
        <View className="flex-row">
          <Text
            numberOfLines={trip ? 1 : 2}
            className={mergeClasses(
              'shrink font-medium text-label',
              textClass,
            )}>
            {subject}
          </Text>
          {trip && (
            <Text
              className={mergeClasses(
                'shrink-0 pl-1 font-medium text-label',
                textClass,
              )}>
              · {trip.distance}
              {hasRoomForEstimate &&
                trip.estimate &&
                ` · ≈${trip.estimate.trip}`}
            </Text>
          )}
        </View>
      </View>
      <View
        aria-hidden
        className={mergeClasses(
          'h-12 w-12 items-center justify-center rounded-tile',
          isEnabled ? 'bg-on-primary' : 'bg-border',
        )}>
        {isBusy ? (
          <Spinner color="text-secondary" />
        ) : (
          <Icon
            source={Navigation}
            color={isEnabled ? 'primary' : 'text-secondary'}
            isFilled={isEnabled}
          />
        )}
      </View>
    </Touchable>
  );
}
