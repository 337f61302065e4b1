import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from '@/components/Text';

const BASE_WIDTH = 58;

/** One width for every row keeps the timeline's rail straight. */
export function useDistanceColumnWidth(): number {
  const {fontScale} = useWindowDimensions();
  return BASE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
}
