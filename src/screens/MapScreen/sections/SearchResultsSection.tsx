import {useAtomValue} from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo} from 'react';

import {StateMessage} from '@/components/StateMessage';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {sortByDistance} from '@/domain/nearbyRestrooms';
import {formatCount} from '@/domain/plural';
import {searchRestroomsByName} from '@/domain/search';
import {useUserLocation} from '@/hooks/useUserLocation';
import {knownRestroomsAtom} from '@/offline/knownRestroomsAtom';
import type {Coordinates} from '@/services/LocationService';

import {ListHeading} from '../components/ListHeading';
import {RestroomList} from '../components/RestroomList';

interface SearchResultsSectionProps {
  searchText: string;
  mapCenter: Coordinates;
  onRestroomPress: (restroom: KnownRestroom) => void;
}

export function SearchResultsSection({
  searchText,
  mapCenter,
  onRestroomPress,
}: SearchResultsSectionProps) {
  const restrooms = useAtomValue(knownRestroomsAtom);
  const {fix} = useUserLocation();
  const matches = useMemo(
    () => searchRestroomsByName(restrooms, searchText),
    [restrooms, searchText],
  );

  return (
    <RestroomList
      items={sortByDistance(matches, fix ?? mapCenter)}
      header={<ListHeading title={formatCount(matches.length, 'result')} />}
      emptyState={
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title="No restroom by that name"
          description="Search covers the restrooms already loaded on your phone. Move the map to another area to load more."
          className="pt-2"
        />
      }
      onRestroomPress={onRestroomPress}
    />
  );
}
