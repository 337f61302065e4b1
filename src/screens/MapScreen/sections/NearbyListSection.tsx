import {useAtomValue} from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import {type ReactNode, useMemo} from 'react';
import {View} from 'react-native';

import {filtersAtom} from '@/atoms/filtersAtom';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {matchesFilters} from '@/domain/filters';
import {type Area, containsPoint} from '@/domain/geometry';
import {GO_NOW_RADIUS_METERS} from '@/domain/goNow';
import {sortByDistance} from '@/domain/nearbyRestrooms';
import {useUserLocation} from '@/hooks/useUserLocation';
import {knownRestroomsAtom} from '@/offline/knownRestroomsAtom';

import {ListEmptyState} from '../components/ListEmptyState';
import {ListHeading} from '../components/ListHeading';
import {NoRestroomMessage} from '../components/NoRestroomMessage';
import {RestroomList} from '../components/RestroomList';
import {type GoNowState, isNoRestroomState} from '../hooks/useGoNowState';
import type {MapActions} from '../hooks/useMapActions';
import type {RestroomFetching} from '../hooks/useRestroomFetching';

interface NearbyListSectionProps {
  banner: ReactNode;
  viewport: Area;
  goNowState: GoNowState;
  fetching: RestroomFetching;
  actions: MapActions;
  onRecenter: () => void;
}

/** Lists around the user or, once the map has left them, around its centre. */
export function NearbyListSection({
  banner,
  viewport,
  goNowState,
  fetching,
  actions,
  onRecenter,
}: NearbyListSectionProps) {
  const restrooms = useAtomValue(knownRestroomsAtom);
  const filters = useAtomValue(filtersAtom);
  const {fix} = useUserLocation();

  const isAroundUser = fix !== null && containsPoint(viewport, fix);
  const origin = isAroundUser ? fix : viewport.center;
  const inRange = useMemo(
    () =>
      sortByDistance(restrooms, origin).filter(
        ({distanceMeters}) => distanceMeters <= GO_NOW_RADIUS_METERS,
      ),
    [restrooms, origin],
  );
  const items = inRange.filter(({restroom}) =>
    matchesFilters(restroom, filters),
  );
  const noRestroomState =
    isAroundUser && isNoRestroomState(goNowState) ? goNowState : null;

  const header = (
    <View>
      <View className="gap-2 px-5 pb-1 pt-3">
        {banner}
        <View className="flex-row flex-wrap gap-2">
          {noRestroomState?.kind !== 'empty' && (
            <Button
              label="Add a restroom"
              icon={Plus}
              variant="secondary"
              size="compact"
              onPress={actions.addRestroom}
              className="grow"
            />
          )}
          <Button
            label="My route"
            icon={Route}
            variant="secondary"
            size="compact"
            onPress={actions.openTrack}
            className="grow"
          />
        </View>
      </View>
      {noRestroomState && (
        <NoRestroomMessage
          state={noRestroomState}
          fetching={fetching}
          hasArtwork={items.length === 0}
          onAddRestroom={actions.addRestroom}
          className="py-6"
        />
      )}
      {isAroundUser && items.length > 0 && (
        <ListHeading
          title={`${items.length} nearby`}
          trailing={
            <Text className="text-label text-text-secondary">
              Nearest first
            </Text>
          }
        />
      )}
      {!isAroundUser && (items.length > 0 || fix !== null) && (
        <ListHeading
          title={`${items.length} in this area`}
          trailing={
            <Button
              label="Near me"
              icon={LocateFixed}
              variant="link"
              onPress={onRecenter}
            />
          }
        />
      )}
    </View>
  );

  return (
    <RestroomList
      items={items}
      header={header}
      emptyState={
        noRestroomState ? null : (
          <ListEmptyState
            isFilteredOut={inRange.length > 0}
            goNowState={goNowState}
            fetching={fetching}
            onRequestLocation={onRecenter}
          />
        )
      }
      onRestroomPress={actions.openRestroom}
    />
  );
}
