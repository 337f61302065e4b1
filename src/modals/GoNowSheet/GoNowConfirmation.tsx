import {useAtomValue} from 'jotai';
import Navigation from 'lucide-react-native/icons/navigation';
import {View} from 'react-native';

import {filtersAtom} from '@/atoms/filtersAtom';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {hasActiveFilter} from '@/domain/filters';
import type {GoNowOffer} from '@/domain/goNow';
import {listGoNowWarnings} from '@/domain/goNowWarnings';
import {getOpenState} from '@/domain/openState';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import {useNow} from '@/hooks/useNow';
import {useStartDirections} from '@/hooks/useStartDirections';
import type {LocationFix} from '@/services/LocationService';

import {AlternativesSection} from './AlternativesSection';
import {DestinationSummary} from './DestinationSummary';
import {TravelModeControl} from './TravelModeControl';

export interface GoNowConfirmationProps {
  offer: GoNowOffer;
  /** The offer's nearest restroom, or the alternative that the user chose. */
  destination: KnownRestroom;
  fix: LocationFix;
  onChoose: (restroom: KnownRestroom) => void;
  onOpenDetail: (restroom: KnownRestroom) => void;
  onClose: () => void;
}

export function GoNowConfirmation({
  offer: {nearest, alternatives, areFiltersIgnored},
  destination,
  fix,
  onChoose,
  onOpenDetail,
  onClose,
}: GoNowConfirmationProps) {
  const filters = useAtomValue(filtersAtom);
  const units = useDistanceUnits();
  const now = useNow();
  const startDirections = useStartDirections();

  const warnings = listGoNowWarnings(destination, {
    filters,
    areFiltersIgnored,
    fix,
    units,
    now,
  });
  const otherRestrooms = [nearest, ...alternatives]
    .map(({restroom}) => restroom)
    .filter(({id}) => id !== destination.id);

  function getOverline(): string {
    if (destination.id !== nearest.restroom.id) {
      return 'Your choice';
    }
    if (hasActiveFilter(filters) && !areFiltersIgnored) {
      return 'Nearest match for your filters';
    }
    return getOpenState(destination.openingSchedule, now).kind === 'open'
      ? 'Nearest open restroom'
      : 'Nearest restroom';
  }

  async function confirmDestination(): Promise<void> {
    await startDirections(destination);
    onClose();
  }

  return (
    <>
      <DestinationSummary
        restroom={destination}
        overline={getOverline()}
        onOpenDetail={() => onOpenDetail(destination)}
        onClose={onClose}
      />
      <View className="gap-3 px-5">
        {warnings.length > 0 && (
          <Notice tone="warning" message={warnings.join('\n')} />
        )}
        <TravelModeControl />
        <Button
          label="Start directions"
          icon={Navigation}
          isIconFilled
          onPress={confirmDestination}
        />
      </View>
      <AlternativesSection restrooms={otherRestrooms} onChoose={onChoose} />
    </>
  );
}
