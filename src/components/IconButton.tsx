import type {ColorToken} from '@/theme/colors';
import {mergeClasses} from '@/theme/mergeClasses';
import {SHADOWS} from '@/theme/shadows';

import {Icon, type IconSource} from './Icon';
import {Touchable} from './Touchable';

/** The surface of a control that floats over the map; pair it with `SHADOWS.control`. */
export const FLOATING_SURFACE_CLASS =
  'border border-surface bg-surface dark:border-border';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  iconSize?: number;
  isFloating?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = 24,
  isFloating = false,
  className,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={isFloating && SHADOWS.control}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-full',
        isFloating && FLOATING_SURFACE_CLASS,
        className,
      )}>
      <Icon source={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
