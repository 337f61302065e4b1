import {formatCount} from '@/domain/plural';

import {Badge} from './Badge';

/** Renders nothing when the server offers no points, or has not said. */
export function PointsBadge({points}: {points: number | undefined}) {
  return points ? (
    <Badge tone="primary" label={`+${formatCount(points, 'point')}`} />
  ) : null;
}
