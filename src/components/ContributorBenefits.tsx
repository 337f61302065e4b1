import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Trophy from 'lucide-react-native/icons/trophy';
import {View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';

const BENEFITS = [
  {icon: MapPinPlus, text: 'Add the restrooms that the map is missing'},
  {icon: BadgeCheck, text: 'Verify, rate and leave notes for the next person'},
  {icon: Trophy, text: 'Climb from Potty Rookie to Porcelain Legend'},
];

export function ContributorBenefits() {
  return (
    <View className="gap-3 pb-2">
      {BENEFITS.map(({icon, text}) => (
        <View key={text} className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-primary-subtle">
            <Icon source={icon} color="primary" />
          </View>
          <Text className="flex-1 font-medium text-prose">{text}</Text>
        </View>
      ))}
    </View>
  );
}
