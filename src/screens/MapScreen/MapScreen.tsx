import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {passThroughStyle} from './components/passThroughStyle';
import {useMapScreen} from './hooks/useMapScreen';
import {GoNowSection} from './sections/GoNowSection';
import {MapBodySection} from './sections/MapBodySection';
import {MapHeaderSection} from './sections/MapHeaderSection';
import {MapSection} from './sections/MapSection';
import {NoRestroomSection} from './sections/NoRestroomSection';
import {SheetsSection} from './sections/SheetsSection';

export function MapScreen() {
  const insets = useSafeAreaInsets();
  const model = useMapScreen();
  const {actions, fetching, layout, listView, panelState} = model;
  const isListShown = listView.content !== 'map';

  return (
    <View className="flex-1 bg-background" onLayout={layout.onScreenLayout}>
      <MapSection
        homeCamera={model.homeCamera}
        size={layout.size}
        highlighted={model.highlighted}
        coveredBottom={model.coveredBottom}
        isGoNowReady={model.goNowState.kind === 'found'}
        isCovered={isListShown}
        onUserMove={model.mapFocus.releaseFocus}
        onRestroomPress={actions.openRestroom}
      />
      <View
        className="absolute inset-x-0 top-0 bg-background opacity-90"
        style={{height: insets.top}}
      />
      <View
        className={
          model.isMapAboveSheet ? 'flex-1 opacity-0' : 'flex-1 opacity-100'
        }
        collapsable={false}
        style={passThroughStyle}>
        <MapHeaderSection
          listView={listView}
          onLayout={layout.onHeaderLayout}
        />
        <MapBodySection model={model} />
        <GoNowSection
          state={model.goNowState}
          isListShown={isListShown}
          panel={
            panelState && (
              <NoRestroomSection
                state={panelState}
                fetching={fetching}
                actions={actions}
              />
            )
          }
          onPress={model.startGoNow}
          onLayout={layout.onFooterLayout}
        />
      </View>
      <SheetsSection model={model} />
    </View>
  );
}
