import type {
  Contribution,
  PendingAction,
  RestroomFields,
} from '@/offline/PendingAction';
import type {QueueState} from '@/offline/queueState';

import {USER_ID, USER_POSITION, createId, formatTimestamp} from '../builders';

export function buildPinCreation(
  fields: Partial<RestroomFields> = {},
): Contribution {
  return {
    kind: 'createRestroom',
    payload: {
      allowDuplicate: false,
      fields: {
        name: null,
        type: 'portable',
        ...USER_POSITION,
        fee: 'unknown',
        wheelchair: 'unknown',
        changingTable: 'unknown',
        accessRestriction: 'unknown',
        hours: null,
        accessNote: null,
        ...fields,
      },
    },
  };
}

export function buildPinEdit(
  restroomId: string,
  fields: Partial<RestroomFields>,
): Contribution {
  return {kind: 'updateRestroom', payload: {restroomId, fields}};
}

export function buildNoteCreation(
  restroomId: string,
  text: string,
): Contribution {
  return {kind: 'createNote', payload: {restroomId, text}};
}

export function buildAction(
  contribution: Contribution,
  overrides: Partial<Pick<PendingAction, 'userId' | 'createdAt'>> = {},
): PendingAction {
  return {
    ...contribution,
    id: createId(),
    userId: USER_ID,
    createdAt: formatTimestamp(),
    attempts: 0,
    ...overrides,
  };
}

/** Returns the storage entry of a queue that an earlier launch left behind. */
export function createStoredQueue({
  pending = [],
  failed = [],
}: Partial<QueueState>): Record<string, string> {
  return {'actions.v1': JSON.stringify({pending, failed})};
}
