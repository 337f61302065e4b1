import type {ApiError} from '@/api/generated';

import {
  type FailedAction,
  type PendingAction,
  getDeletedRecordId,
  getRestroomId,
} from './PendingAction';

/** Every account's actions, stored as one value so that a move is atomic. */
export interface QueueState {
  pending: PendingAction[];
  failed: FailedAction[];
}

export function findFailedAction(
  state: QueueState,
  actionId: string,
): FailedAction | undefined {
  return state.failed.find(({action}) => action.id === actionId);
}

/** Appends `action`, or replaces the pending action that has its id. */
export function enqueueAction(
  state: QueueState,
  action: PendingAction,
): QueueState {
  const isPending = state.pending.some(({id}) => id === action.id);
  const pending = isPending
    ? state.pending.map(other => (other.id === action.id ? action : other))
    : [...state.pending, action];
  return {...state, pending};
}

export function removePendingAction(
  state: QueueState,
  actionId: string,
): QueueState {
  return {...state, pending: state.pending.filter(({id}) => id !== actionId)};
}

export function removeFailedAction(
  state: QueueState,
  actionId: string,
): QueueState {
  const failed = state.failed.filter(({action}) => action.id !== actionId);
  return {...state, failed};
}

export function removeUserActions(
  state: QueueState,
  userId: string,
): QueueState {
  return {
    pending: state.pending.filter(action => action.userId !== userId),
    failed: state.failed.filter(({action}) => action.userId !== userId),
  };
}

/**
 * Removes the failed action `actionId` and queues its dependents against
 * `restroomId`: directly after the pending action that replaces it, if any.
 */
export function requeueDependents(
  state: QueueState,
  actionId: string,
  restroomId: string | null,
): QueueState {
  const failedAction = findFailedAction(state, actionId);
  if (failedAction === undefined) {
    return state;
  }
  const dependents = failedAction.dependents.map(
    action =>
      ({...action, payload: {...action.payload, restroomId}}) as PendingAction,
  );
  const pending = state.pending.some(({id}) => id === actionId)
    ? state.pending.flatMap(action =>
        action.id === actionId ? [action, ...dependents] : [action],
      )
    : [...state.pending, ...dependents];
  return removeFailedAction({...state, pending}, actionId);
}

/** Lets the pending action `actionId` supersede the failed action with its id. */
export function supersedeFailedAction(
  state: QueueState,
  actionId: string,
): QueueState {
  const action = state.pending.find(({id}) => id === actionId);
  return action === undefined
    ? state
    : requeueDependents(state, actionId, getRestroomId(action));
}

/** Folds the edits of a pin into its creation, so that one entry shows the latest fields. */
function foldEdits(
  action: PendingAction,
  edits: PendingAction[],
): PendingAction {
  return edits.reduce((folded, edit) => {
    if (folded.kind !== 'createRestroom' || edit.kind !== 'updateRestroom') {
      return folded;
    }
    const fields = {...folded.payload.fields, ...edit.payload.fields};
    return {...folded, payload: {...folded.payload, fields}};
  }, action);
}

export function moveToFailed(
  state: QueueState,
  action: PendingAction,
  refusal: ApiError | null,
): QueueState {
  const {pending, failed} = removePendingAction(state, action.id);
  const isOnRecord = (other: PendingAction) =>
    getRestroomId(other) === action.id;
  const isEdit = (other: PendingAction) =>
    isOnRecord(other) && other.kind === 'updateRestroom';

  // The user has since deleted the record, so there is nothing to recover.
  if (pending.some(other => getDeletedRecordId(other) === action.id)) {
    return {pending: pending.filter(other => !isEdit(other)), failed};
  }

  const failedAction = {
    action: foldEdits(action, pending.filter(isEdit)),
    refusal,
    dependents: pending.filter(other => isOnRecord(other) && !isEdit(other)),
  };
  return {
    pending: pending.filter(other => !isOnRecord(other)),
    failed: [...failed, failedAction],
  };
}
