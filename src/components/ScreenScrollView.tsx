import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';

/** Scrolls the rest of a screen, and ends clear of the home indicator. */
export function ScreenScrollView({children}: {children: ReactNode}) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView contentContainerStyle={{paddingBottom}}>{children}</ScrollView>
  );
}
