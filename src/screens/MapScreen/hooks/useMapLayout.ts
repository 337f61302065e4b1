import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Size} from '@/domain/mercator';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useLayoutSize} from '@/hooks/useLayoutSize';

const ESTIMATED_HEIGHTS = {header: 110, footer: 110, sheetContent: 480};
const SHEET_HANDLE_HEIGHT = 16;

type LayoutHandler = (event: LayoutChangeEvent) => void;

export interface MapLayout {
  size: Size;
  headerHeight: number;
  /** The banner and the card under the header. */
  noticesHeight: number;
  footerHeight: number;
  sheetHeight: number;
  onScreenLayout: LayoutHandler;
  onHeaderLayout: LayoutHandler;
  onNoticesLayout: LayoutHandler;
  onFooterLayout: LayoutHandler;
  onSheetContentLayout: LayoutHandler;
}

/** The map fills the screen and never resizes; this measures what lies over it. */
export function useMapLayout(): MapLayout {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [size, onScreenLayout] = useLayoutSize({width, height});
  const [header, onHeaderLayout] = useLayoutSize({
    width,
    height: insets.top + ESTIMATED_HEIGHTS.header,
  });
  const [notices, onNoticesLayout] = useLayoutSize({width, height: 0});
  const [footer, onFooterLayout] = useLayoutSize({
    width,
    height: ESTIMATED_HEIGHTS.footer,
  });
  const [sheetContent, onSheetContentLayout] = useLayoutSize({
    width,
    height: ESTIMATED_HEIGHTS.sheetContent,
  });

  return {
    size,
    headerHeight: header.height,
    noticesHeight: notices.height,
    footerHeight: footer.height,
    sheetHeight: SHEET_HANDLE_HEIGHT + sheetContent.height + bottomPadding,
    onScreenLayout,
    onHeaderLayout,
    onNoticesLayout,
    onFooterLayout,
    onSheetContentLayout,
  };
}
