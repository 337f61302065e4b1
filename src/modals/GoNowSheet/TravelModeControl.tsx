import {useAtom} from 'jotai';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';

import {travelModeAtom} from '@/atoms/settingsAtoms';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import type {TravelMode} from '@/domain/travelTime';

const SEGMENTS: Segment<TravelMode>[] = [
  {value: 'walk', label: 'Walk', icon: Footprints},
  {value: 'bike', label: 'Bike', icon: Bike},
  {value: 'drive', label: 'Drive', icon: Car},
];

export function TravelModeControl() {
  const [travelMode, setTravelMode] = useAtom(travelModeAtom);
  return (
    <SegmentedControl
      label="Travel mode"
      segments={SEGMENTS}
      value={travelMode}
      onChange={setTravelMode}
    />
  );
}
