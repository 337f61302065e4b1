import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {
  type MarkerAppearance,
  MarkerArtwork,
  getMarkerLayout,
} from '@/assets/pins/MarkerArtwork';
import type {Point} from '@/domain/mercator';

interface DraggableMarkerProps {
  appearance: MarkerAppearance;
  /** Where the tip lies on the map. */
  point: Point;
  isDragging: boolean;
  onDraggingChange: (isDragging: boolean) => void;
  onDrop: (point: Point) => void;
}

/**
 * Lies over the map's own marker, which follows pans and zooms without lag,
 * and is drawn in its stead only during a drag.
 */
export function DraggableMarker({
  appearance,
  point,
  isDragging,
  onDraggingChange,
  onDrop,
}: DraggableMarkerProps) {
  const {width, height} = getMarkerLayout(appearance);
  const translation = useSharedValue({x: 0, y: 0});
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: translation.get().x},
      {translateY: translation.get().y},
    ],
  }));

  const dragGesture = Gesture.Pan()
    .withTestId('marker-drag')
    .runOnJS(true)
    // It has to activate before the form's scroll view does.
    .minDistance(0)
    .onStart(() => onDraggingChange(true))
    .onUpdate(({translationX: x, translationY: y}) => translation.set({x, y}))
    .onEnd(({translationX, translationY}, isCompleted) => {
      if (isCompleted) {
        onDrop({x: point.x + translationX, y: point.y + translationY});
      }
    })
    .onFinalize(() => {
      translation.set({x: 0, y: 0});
      onDraggingChange(false);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        testID="draggable-marker"
        style={[
          styles.marker,
          {left: point.x - width / 2, top: point.y - height},
          dragStyle,
        ]}>
        <View aria-hidden collapsable={false} style={{width, height}}>
          {isDragging && <MarkerArtwork appearance={appearance} />}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({marker: {position: 'absolute'}});
