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
  isFullWidth: boolean;
}

export function AttributeTile({
  label,
  icon,
  value,
  caption,
  onPress,
  isFullWidth,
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
        'rounded-tile',
        isFullWidth
          ? 'flex-row items-center gap-2.5 py-2.5 pl-3 pr-8'
          : 'flex-1 gap-1.5 p-2.5',
        backgroundClass,
      )}>
      <Icon source={icon} size={24} color={iconColor} />
      <View className={isFullWidth ? 'flex-1' : 'gap-1'}>
        <View
          className={
            isFullWidth
              ? 'flex-row flex-wrap items-center justify-between gap-x-3'
              : 'gap-0.5'
          }>
          <Text className={isFullWidth ? 'text-label' : 'text-meta'}>
            {label}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1">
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
      </View>
      {onPress && (
        <View
          className={mergeClasses(
            'absolute right-2.5',
            !isFullWidth && 'top-3.5',
          )}>
          <Icon source={ChevronRight} size={16} color="primary" />
        </View>
      )}
    </Container>
  );
}
