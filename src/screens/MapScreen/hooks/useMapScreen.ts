import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCameraFraming} from './useCameraFraming';
import {useGoNowSheets} from './useGoNowSheets';
import {isNoRestroomState, useGoNowState} from './useGoNowState';
import {useHomeCamera} from './useHomeCamera';
import {useListView} from './useListView';
import {useMapActions} from './useMapActions';
import {useMapFocus} from './useMapFocus';
import {useMapLayout} from './useMapLayout';
import {useRestroomFetching} from './useRestroomFetching';

/** When a sheet leaves less of the map than this, the camera stays where it is. */
const MIN_FRAMED_HEIGHT = 130;

export type MapScreenModel = ReturnType<typeof useMapScreen>;

/** Connects the camera, the data and Go Now, which each depend on the one before. */
export function useMapScreen() {
  const insets = useSafeAreaInsets();
  const layout = useMapLayout();
  const homeCamera = useHomeCamera(layout.size);
  const fetching = useRestroomFetching(homeCamera.viewport);
  const goNowState = useGoNowState(fetching.hasNearbyFailed);
  const sheets = useGoNowSheets(goNowState);
  const mapFocus = useMapFocus();
  const listView = useListView();
  const actions = useMapActions();

  const highlighted =
    sheets.confirmation?.destination ??
    mapFocus.selectedRestroom ??
    (goNowState.kind === 'found' ? goNowState.nearest.restroom : undefined);

  // Panning away collapses the panel, so that it never blocks browsing.
  const panelState =
    listView.content === 'map' &&
    mapFocus.focus.subject === 'user' &&
    isNoRestroomState(goNowState)
      ? goNowState
      : null;

  const isMapAboveSheet =
    sheets.confirmation !== null &&
    layout.size.height - layout.sheetHeight - insets.top >= MIN_FRAMED_HEIGHT;
  const coveredTop = isMapAboveSheet
    ? insets.top
    : layout.headerHeight + layout.noticesHeight;
  const coveredBottom = isMapAboveSheet
    ? layout.sheetHeight
    : layout.footerHeight;
  useCameraFraming({
    homeCamera,
    focus: mapFocus.focus,
    highlighted,
    size: layout.size,
    coveredTop,
    coveredBottom,
  });

  return {
    layout,
    homeCamera,
    fetching,
    goNowState,
    sheets,
    mapFocus,
    listView,
    actions,
    highlighted,
    panelState,
    coveredBottom,
    isMapAboveSheet,
    startGoNow: (): void => {
      mapFocus.focusUser();
      sheets.openSheet();
    },
    recenter: (): void => {
      mapFocus.focusUser();
      if (goNowState.kind === 'locationNeeded') {
        sheets.openSheet();
      }
    },
  };
}
