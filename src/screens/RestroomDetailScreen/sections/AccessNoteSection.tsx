import DoorOpen from 'lucide-react-native/icons/door-open';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';

export function AccessNoteSection({accessNote}: {accessNote: string | null}) {
  if (accessNote === null) {
    return null;
  }
  return (
    <View className="gap-1 rounded-tile border-[1.5px] border-primary px-4 py-3">
      <View className="flex-row items-center gap-1.5">
        <Icon source={DoorOpen} size={16} color="primary" />
        <Text className="font-semibold text-label text-primary">
          Access note
        </Text>
      </View>
      <Text className="text-prose">{accessNote}</Text>
    </View>
  );
}
