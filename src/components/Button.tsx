import type {ColorToken} from '@/theme/colors';
import {mergeClasses} from '@/theme/mergeClasses';

import {Icon, type IconSource} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: ['bg-primary', 'text-on-primary', 'on-primary'],
  secondary: ['bg-surface-muted', 'text-text-primary', 'text-primary'],
  subtle: ['bg-primary-subtle', 'text-primary', 'primary'],
  danger: ['bg-danger-subtle', 'text-danger', 'danger'],
  link: ['px-0', 'text-primary', 'primary'],
} satisfies Record<string, [string, string, ColorToken]>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: IconSource;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Only when `label` is not clear on its own. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'compact' : 'regular',
  icon,
  isIconFilled,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  accessibilityHint,
  className,
}: ButtonProps) {
  const [containerClass, textClass, enabledColor] = VARIANTS[variant];
  const iconColor = isDisabled ? 'text-secondary' : enabledColor;
  const isRegular = size === 'regular';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={mergeClasses(
        'flex-row items-center justify-center gap-1.5 rounded-control px-3.5 py-2',
        isRegular && 'min-h-14 gap-2',
        containerClass,
        isDisabled && variant !== 'link' && 'bg-surface-muted',
        className,
      )}>
      {isLoading && <Spinner color={iconColor} />}
      {!isLoading && icon && (
        <Icon
          source={icon}
          size={isRegular ? 20 : 18}
          color={iconColor}
          isFilled={isIconFilled}
        />
      )}
      <Text
        className={mergeClasses(
          'shrink text-center font-semibold',
          isRegular ? 'text-section' : 'text-prose',
          isDisabled ? 'text-text-secondary' : textClass,
        )}>
        {label}
      </Text>
    </Touchable>
  );
}
