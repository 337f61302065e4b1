import {useAtom} from 'jotai';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Coins from 'lucide-react-native/icons/coins';
import {ScrollView} from 'react-native';

import {filtersAtom} from '@/atoms/filtersAtom';

import {Chip} from './Chip';

const CHIPS = [
  {key: 'wheelchair', label: 'Wheelchair', icon: Accessibility},
  {key: 'changingTable', label: 'Changing table', icon: Baby},
  {key: 'free', label: 'Free', icon: Coins},
] as const;

export function FilterChips() {
  const [filters, setFilters] = useAtom(filtersAtom);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-1.5 px-5">
      {CHIPS.map(({key, label, icon}) => (
        <Chip
          key={key}
          label={label}
          icon={icon}
          isSelected={filters[key]}
          onPress={() => setFilters({...filters, [key]: !filters[key]})}
        />
      ))}
    </ScrollView>
  );
}
