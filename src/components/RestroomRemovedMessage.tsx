import {useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import {StateMessage} from './StateMessage';

export function RestroomRemovedMessage() {
  const navigation = useNavigation();
  return (
    <StateMessage
      icon={MapPinOff}
      tone="neutral"
      title="This restroom was removed"
      description="It’s no longer on the map, and Go Now won’t offer it."
      action={{
        label: 'Back to the map',
        onPress: () => navigation.navigate('Map', undefined, {pop: true}),
      }}
    />
  );
}
