import {Pressable, type PressableProps} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

/** The base of every control: a role, a 48 dp target and a pressed state. */
export function Touchable({className, ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={mergeClasses('min-h-12 min-w-12 active:opacity-70', className)}
      {...props}
    />
  );
}
