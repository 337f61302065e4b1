import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {mergeClasses} from '@/theme/mergeClasses';

const PULSE_DURATION_MS = 800;

/** A pulsing block; Reanimated stills it when the system reduces motion. */
export function Skeleton({className}: {className: string}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View style={pulseStyle}>
      <View
        className={mergeClasses('rounded-badge bg-surface-muted', className)}
      />
    </Animated.View>
  );
}
