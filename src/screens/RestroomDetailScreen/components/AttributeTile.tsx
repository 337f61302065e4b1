import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Coins from 'lucide-react-native/icons/coins';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import type {Availability, Fee} from '@/api/generated';
import {Icon, type IconSource} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {ATTRIBUTE_VALUE_LABELS} from '@/domain/attributes';
import {mergeClasses} from '@/theme/mergeClasses';
import {TONES, type Tone} from '@/theme/tones';

const VALUE_STYLES: Record<Availability | Fee, [Tone, IconSource]> = {
  yes: ['success', Check],
  free: ['success', Check],
  no: ['danger', X],
  paid: ['warning', Coins],
  unknown: ['neutral', CircleQuestionMark],
};

interface AttributeTileProps {
  label: string;
  icon: IconSource;
  value: Availability | Fee;
  /** Where the value comes from, or the invitation to report it. */
  caption: string | null;
  onPress?: () => void;
  className?: string;
}

export function AttributeTile({
  label,
  icon,
  value,
  caption,
  onPress,
  className,
}: AttributeTileProps) {
  const [tone, valueIcon] = VALUE_STYLES[value];
  const {backgroundClass, textClass, iconColor} = TONES[tone];
  const valueLabel = ATTRIBUTE_VALUE_LABELS[value];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${valueLabel}${caption ? `. ${caption}` : ''}`}
      {...(onPress ? {onPress} : {role: 'group'})}
      className={mergeClasses(
        'justify-between gap-1.5 rounded-tile p-2.5',
        backgroundClass,
        className,
      )}>
      <View className="gap-1.5">
        <View className="flex-row items-center justify-between">
          <Icon source={icon} size={24} color={iconColor} />
          {onPress && <Icon source={ChevronRight} size={16} color="primary" />}
        </View>
        <Text className="text-meta">{label}</Text>
        <View className="-mt-1 flex-row flex-wrap items-center gap-x-1">
          <Icon source={valueIcon} size={15} color={iconColor} />
          <Text className={mergeClasses('font-bold text-prose', textClass)}>
            {valueLabel}
          </Text>
        </View>
      </View>
      {caption && (
        <Text className="font-semibold text-caption text-primary">
          {caption}
        </Text>
      )}
    </Container>
  );
}
