import type {ReactNode} from 'react';
import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {TONES, type Tone} from '@/theme/tones';

import {Button, type ButtonProps} from './Button';
import {Icon, type IconSource} from './Icon';
import {Text} from './Text';

interface StateMessageProps {
  title: string;
  description?: string;
  icon?: IconSource;
  tone?: Tone;
  illustration?: ReactNode;
  action?: ButtonProps;
  className?: string;
}

/** An empty or error state: what happened, and what to do next. */
export function StateMessage({
  title,
  description,
  icon,
  tone = 'primary',
  illustration,
  action,
  className,
}: StateMessageProps) {
  return (
    <View className={mergeClasses('items-center gap-4 px-5 py-10', className)}>
      {illustration && <View aria-hidden>{illustration}</View>}
      {icon && (
        <View
          className={mergeClasses(
            'h-16 w-16 items-center justify-center rounded-full',
            TONES[tone].backgroundClass,
          )}>
          <Icon source={icon} size={28} color={TONES[tone].iconColor} />
        </View>
      )}
      <View className="gap-1.5">
        <Text role="heading" className="text-center font-bold text-section">
          {title}
        </Text>
        {description && (
          <Text className="text-center text-prose text-text-secondary">
            {description}
          </Text>
        )}
      </View>
      {action && <Button size="compact" className="px-6" {...action} />}
    </View>
  );
}
