import {match} from 'ts-pattern';

import {useIsOnline} from '@/hooks/useIsOnline';

import {CachedBanner} from '../components/CachedBanner';
import {SelectedRestroomCard} from '../components/SelectedRestroomCard';
import type {MapScreenModel} from '../hooks/useMapScreen';
import {MapControlsSection} from './MapControlsSection';
import {NearbyListSection} from './NearbyListSection';
import {SearchResultsSection} from './SearchResultsSection';

/** What lies between the header and Go Now: the map's controls, or a list. */
export function MapBodySection({model}: {model: MapScreenModel}) {
  const {actions, fetching, goNowState, listView, mapFocus, recenter} = model;
  const {viewport} = model.homeCamera;
  const isOnline = useIsOnline();

  // The "not saved" message has its own explanation and retry.
  const hasBanner =
    (fetching.hasFailed || !isOnline) &&
    !(goNowState.kind === 'notSaved' && mapFocus.focus.subject === 'user');
  const banner = hasBanner && (
    <CachedBanner viewport={viewport} fetching={fetching} />
  );

  return match(listView.content)
    .with('search', () => (
      <SearchResultsSection
        searchText={listView.searchText}
        mapCenter={viewport.center}
        onRestroomPress={restroom => {
          listView.endSearch();
          mapFocus.selectRestroom(restroom.id);
          actions.openRestroom(restroom);
        }}
      />
    ))
    .with('list', () => (
      <NearbyListSection
        banner={banner}
        viewport={viewport}
        goNowState={goNowState}
        fetching={fetching}
        actions={actions}
        onRecenter={recenter}
      />
    ))
    .with('map', () => (
      <MapControlsSection
        actions={actions}
        hasTrackButton={!mapFocus.selectedRestroom}
        hasAddButton={model.panelState?.kind !== 'empty'}
        // The panel shows only while the map is centred on the user.
        hasRecenterButton={model.panelState === null}
        isZoomedOut={fetching.isZoomedOut && goNowState.kind !== 'locating'}
        onRecenter={recenter}
        onNoticesLayout={model.layout.onNoticesLayout}>
        {banner}
        {mapFocus.selectedRestroom && (
          <SelectedRestroomCard
            restroom={mapFocus.selectedRestroom}
            onPress={actions.openRestroom}
            onClose={() => {
              mapFocus.releaseFocus();
              mapFocus.selectRestroom(undefined);
            }}
          />
        )}
      </MapControlsSection>
    ))
    .exhaustive();
}
