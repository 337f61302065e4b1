import type {ReactNode} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {mergeClasses} from '@/theme/mergeClasses';
import {SHADOWS} from '@/theme/shadows';

import {GoNowButton} from '../components/GoNowButton';
import {passThroughStyle} from '../components/passThroughStyle';
import type {GoNowState} from '../hooks/useGoNowState';

interface GoNowSectionProps {
  state: GoNowState;
  isListShown: boolean;
  /** Explains a disabled button, on a surface that the two share. */
  panel: ReactNode;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function GoNowSection({
  state,
  isListShown,
  panel,
  onPress,
  onLayout,
}: GoNowSectionProps) {
  const paddingBottom = useBottomPadding();
  const isFloating = !isListShown && !panel;
  return (
    <View
      onLayout={onLayout}
      className={mergeClasses(
        isListShown && 'bg-background pt-3',
        Boolean(panel) && 'rounded-t-card bg-surface',
      )}
      style={[isFloating ? passThroughStyle : SHADOWS.sheet, {paddingBottom}]}>
      {panel}
      <View className="px-5">
        <GoNowButton state={state} isFloating={isFloating} onPress={onPress} />
      </View>
    </View>
  );
}
