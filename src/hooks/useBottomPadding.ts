import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** The padding that keeps the last content clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, MIN_BOTTOM_PADDING);
}
