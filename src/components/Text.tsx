import type {ComponentProps} from 'react';
import {Text as NativeText} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

export const MAX_FONT_SCALE = 2;

export function Text({className, ...props}: ComponentProps<typeof NativeText>) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(
        'font-regular text-body text-text-primary',
        className,
      )}
      {...props}
    />
  );
}
