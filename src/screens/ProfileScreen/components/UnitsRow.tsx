import {useSetAtom} from 'jotai';
import Ruler from 'lucide-react-native/icons/ruler';
import {View} from 'react-native';

import {unitsOverrideAtom} from '@/atoms/settingsAtoms';
import {Icon} from '@/components/Icon';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import type {DistanceUnits} from '@/services/LocaleService';

const SEGMENTS: Segment<DistanceUnits>[] = [
  {value: 'metric', label: 'km', accessibilityLabel: 'Kilometers'},
  {value: 'imperial', label: 'mi', accessibilityLabel: 'Miles'},
];

export function UnitsRow() {
  const units = useDistanceUnits();
  const setUnits = useSetAtom(unitsOverrideAtom);

  return (
    <View className="min-h-[54px] flex-row items-center gap-3 px-5">
      <Icon source={Ruler} size={22} />
      <Text className="flex-1 font-medium">Distance units</Text>
      <SegmentedControl
        label="Distance units"
        segments={SEGMENTS}
        value={units}
        onChange={setUnits}
        className="w-32"
      />
    </View>
  );
}
