import {View, type ViewProps} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

/** Overlaps the bottom of the blue hero. */
export function HeroCard({className, ...props}: ViewProps) {
  return (
    <View
      className={mergeClasses(
        'mx-5 -mt-10 rounded-card border border-border bg-surface',
        className,
      )}
      {...props}
    />
  );
}
