import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

import {CountPill} from './CountPill';
import {Icon, type IconSource} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface MenuRowProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  description?: string;
  count?: number;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function MenuRow({
  icon,
  label,
  onPress,
  description,
  count,
  hasChevron = false,
  isDestructive = false,
}: MenuRowProps) {
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}, ${count}`}
      accessibilityHint={description}
      onPress={onPress}
      className="min-h-[54px] flex-row items-center gap-3 px-5 py-2">
      <Icon
        source={icon}
        size={22}
        color={isDestructive ? 'danger' : 'text-primary'}
      />
      <View className="flex-1">
        <Text
          className={mergeClasses(
            'font-medium',
            isDestructive && 'text-danger',
          )}>
          {label}
        </Text>
        {description && (
          <Text className="text-meta text-text-secondary">{description}</Text>
        )}
      </View>
      {count !== undefined && <CountPill count={count} />}
      {hasChevron && <Icon source={ChevronRight} color="text-secondary" />}
    </Touchable>
  );
}
