import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {type ReactNode, useEffect, useId, useRef, useState} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useModalBehavior} from '@/hooks/useModalBehavior';
import {SHADOWS} from '@/theme/shadows';

const ANIMATION = {duration: 220};

export interface SheetControlProps {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  /** The sheet's name for screen readers. */
  label: string;
  hasScrim?: boolean;
  children: ReactNode;
}

function SheetSurface({
  isVisible,
  onClose,
  label,
  hasScrim = true,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const dialogRef = useRef<View>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1]),
  }));

  // The library calls the handler that it had when the animation began. By its
  // end this sheet may be hidden, and `onClose` would close the next one.
  const dismissHandlerRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    dismissHandlerRef.current = isVisible ? onClose : null;
    return () => {
      dismissHandlerRef.current = null;
    };
  }, [isVisible, onClose]);

  useEffect(() => {
    if (isVisible) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isVisible]);

  // Not on mount: a screen reader skips elements that are still off screen.
  function focusWhenOpen(snapIndex: number): void {
    if (snapIndex === 0 && dialogRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(dialogRef.current, 'focus');
    }
  }

  return (
    <View
      ref={dialogRef}
      role="dialog"
      aria-label={label}
      aria-modal={isVisible}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      className={`absolute inset-0 overflow-hidden ${isVisible ? '' : 'pointer-events-none'}`}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className={hasScrim ? 'flex-1 bg-scrim' : 'flex-1'}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the whole sheet is one element to VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        enablePanDownToClose={isVisible}
        topInset={insets.top + 8}
        onChange={focusWhenOpen}
        onClose={() => dismissHandlerRef.current?.()}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}>
        <BottomSheetScrollView contentContainerStyle={{paddingBottom}}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return (
    <View
      className="pointer-events-none rounded-t-card bg-surface"
      style={[style, SHADOWS.sheet]}
    />
  );
}

function SheetHandle() {
  return (
    <View className="items-center pb-1 pt-2">
      <View className="h-1 w-9 rounded-full bg-border-strong opacity-50" />
    </View>
  );
}

/** A bottom sheet over the whole app, as tall as its content, which scrolls. */
export function Sheet({children, ...props}: SheetProps) {
  const {isVisible, onClose} = props;
  // The portal host sets no keys, so one sheet would inherit another's animation.
  const surfaceKey = useId();
  // The last visible content stays on screen while the sheet slides away.
  const [retainedChildren, setRetainedChildren] = useState<ReactNode>(null);
  useModalBehavior(isVisible, onClose);

  useEffect(() => {
    if (isVisible) {
      setRetainedChildren(children);
    }
  }, [isVisible, children]);

  useEffect(() => {
    if (isVisible || retainedChildren === null) {
      return;
    }
    const timer = setTimeout(
      () => setRetainedChildren(null),
      ANIMATION.duration,
    );
    return () => clearTimeout(timer);
  }, [isVisible, retainedChildren]);

  if (!isVisible && retainedChildren === null) {
    return null;
  }
  return (
    <Portal>
      <SheetSurface key={surfaceKey} {...props}>
        {isVisible ? children : retainedChildren}
      </SheetSurface>
    </Portal>
  );
}
