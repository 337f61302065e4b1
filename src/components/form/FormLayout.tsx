import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {AppBarProps} from '../AppBar';
import {BottomBar} from '../BottomBar';
import {ScreenLayout} from '../ScreenLayout';

/** Keeps the counter and the error under the focused field in view. */
const FIELD_FOOTER_HEIGHT = 36;

interface FormLayoutProps extends AppBarProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling fields over a footer that stays above the keyboard. */
export function FormLayout({
  scrollRef,
  footer,
  children,
  ...appBarProps
}: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenLayout leadingAction="close" {...appBarProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FIELD_FOOTER_HEIGHT}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: insets.bottom}}>
        <BottomBar
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </BottomBar>
      </KeyboardStickyView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({scrollView: {flex: 1}});
