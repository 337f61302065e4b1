import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';

interface SheetHeaderProps {
  title: string;
  description?: string;
  onClose: () => void;
}

export function SheetHeader({title, description, onClose}: SheetHeaderProps) {
  return (
    <View className="pb-4 pl-5 pr-2">
      <View className="flex-row">
        <Text
          role="heading"
          className="flex-1 pb-1 pt-2.5 font-bold text-title">
          {title}
        </Text>
        <IconButton
          icon={X}
          label="Close"
          color="text-secondary"
          onPress={onClose}
        />
      </View>
      {description && (
        <Text className="-mt-1.5 pr-3 text-prose text-text-secondary">
          {description}
        </Text>
      )}
    </View>
  );
}
