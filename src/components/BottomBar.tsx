import {View, type ViewProps} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {mergeClasses} from '@/theme/mergeClasses';
import {SHADOWS} from '@/theme/shadows';

export function BottomBar({className, ...props}: Omit<ViewProps, 'style'>) {
  const paddingBottom = useBottomPadding();
  return (
    <View
      className={mergeClasses(
        'gap-2 border-t border-background bg-background px-5 pt-3 dark:border-border',
        className,
      )}
      style={[SHADOWS.sheet, {paddingBottom}]}
      {...props}
    />
  );
}
