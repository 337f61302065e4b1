import {type ClassValue, clsx} from 'clsx';
import {extendTailwindMerge, validators} from 'tailwind-merge';

import fonts from './fonts.json';
import typeScale from './typeScale.json';

const mergeTailwindClasses = extendTailwindMerge({
  override: {
    classGroups: {
      'font-size': [
        {text: [...Object.keys(typeScale), validators.isArbitraryLength]},
      ],
      'font-weight': [],
      'font-family': [{font: Object.keys(fonts)}],
    },
  },
  extend: {
    theme: {borderRadius: ['badge', 'control', 'banner', 'tile', 'card']},
  },
});

/** Joins conditional classes; of two that conflict, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classes));
}
