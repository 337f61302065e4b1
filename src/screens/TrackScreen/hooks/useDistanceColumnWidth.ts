import {useWindowDimensions} from 'react-native';

const BASE_WIDTH = 62;
/** With larger text the unit wraps instead, which leaves room for the name. */
const MAX_WIDTH_SCALE = 1.4;

/** One width for every row keeps the timeline's rail straight. */
export function useDistanceColumnWidth(): number {
  const {fontScale} = useWindowDimensions();
  return BASE_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE);
}
