import type {Restroom} from '@/api/generated';
import type {KnownRestroom} from '@/domain/KnownRestroom';

import type {ActionOfKind, PendingAction} from './PendingAction';

function buildPendingRestroom(
  action: ActionOfKind<'createRestroom'>,
): KnownRestroom {
  return {
    ...action.payload.fields,
    id: action.id,
    source: 'community',
    status: 'active',
    openingSchedule: null,
    createdBy: action.userId,
    createdAt: action.createdAt,
    lastVerifiedAt: null,
    lockedUntil: null,
    ratingAvg: 0,
    ratingCount: 0,
    highFiveCount: 0,
    goneReports: 0,
    isPending: true,
  };
}

function applyEdit(
  restroom: KnownRestroom,
  {payload: {fields}}: ActionOfKind<'updateRestroom'>,
): KnownRestroom {
  const edited = {...restroom, ...fields, isPending: true};
  // Only the server parses hours, so new hours are unknown until they are sent.
  return edited.hours === restroom.hours
    ? edited
    : {...edited, openingSchedule: null};
}

/**
 * Adds, edits and removes the pins that `actions` name. Status and totals are
 * the server's to compute, so verifications and ratings change nothing here.
 */
export function applyPendingActions(
  restrooms: readonly Restroom[],
  actions: readonly PendingAction[],
): KnownRestroom[] {
  const restroomById = new Map<string, KnownRestroom>(
    restrooms.map(restroom => [restroom.id, restroom]),
  );
  for (const action of actions) {
    if (action.kind === 'createRestroom') {
      restroomById.set(action.id, buildPendingRestroom(action));
    } else if (action.kind === 'deleteRestroom') {
      restroomById.delete(action.payload.restroomId);
    } else if (action.kind === 'updateRestroom') {
      const restroom = restroomById.get(action.payload.restroomId);
      if (restroom !== undefined) {
        restroomById.set(restroom.id, applyEdit(restroom, action));
      }
    }
  }
  return [...restroomById.values()];
}
