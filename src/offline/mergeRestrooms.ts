import type {Restroom} from '@/api/generated';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {containsPoint} from '@/domain/geometry';

import type {PendingAction} from './PendingAction';
import type {RestroomSnapshot} from './RestroomSnapshot';
import {applyPendingActions} from './applyPendingActions';

/**
 * The newest snapshot decides each restroom, and one that covers a restroom's
 * position without listing it removes it. Snapshots of the same age apply in
 * the order given.
 */
export function mergeRestrooms(
  snapshots: RestroomSnapshot[],
  pendingActions: PendingAction[],
): KnownRestroom[] {
  const restroomsById = new Map<string, Restroom>();
  const oldestFirst = [...snapshots].sort(
    (first, second) => first.fetchedAt - second.fetchedAt,
  );

  for (const {restrooms, coverage, removedIds = []} of oldestFirst) {
    if (coverage !== null) {
      for (const restroom of restroomsById.values()) {
        if (containsPoint(coverage, restroom)) {
          restroomsById.delete(restroom.id);
        }
      }
    }
    removedIds.forEach(id => restroomsById.delete(id));
    restrooms.forEach(restroom => restroomsById.set(restroom.id, restroom));
  }

  const visibleRestrooms = [...restroomsById.values()].filter(
    ({status}) => status !== 'hidden',
  );
  return applyPendingActions(visibleRestrooms, pendingActions);
}
