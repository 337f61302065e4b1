import {useSetAtom} from 'jotai';
import Ruler from 'lucide-react-native/icons/ruler';
import {View} from 'react-native';

import {unitsOverrideAtom} from '@/atoms/settingsAtoms';
import {Icon} from '@/components/Icon';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import {useToast} from '@/hooks/useToast';
import type {DistanceUnits} from '@/services/LocaleService';
import {useServices} from '@/services/ServicesContext';

const SEGMENTS: Segment<DistanceUnits>[] = [
  {value: 'metric', label: 'km', accessibilityLabel: 'Kilometers'},
  {value: 'imperial', label: 'mi', accessibilityLabel: 'Miles'},
];

export function UnitsRow() {
  const {watchLink} = useServices();
  const showToast = useToast();
  const units = useDistanceUnits();
  const setUnits = useSetAtom(unitsOverrideAtom);

  function changeUnits(nextUnits: DistanceUnits) {
    setUnits(nextUnits);
    watchLink
      .sendUnits(nextUnits)
      .catch(() => showToast('We couldn’t update your watch.', 'error'));
  }

  return (
    <View className="min-h-[54px] flex-row items-center gap-3 px-5">
      <Icon source={Ruler} size={22} />
      <Text className="flex-1 font-medium">Distance units</Text>
      <SegmentedControl
        label="Distance units"
        segments={SEGMENTS}
        value={units}
        onChange={changeUnits}
        className="w-32"
      />
    </View>
  );
}
