import type {Contribution, RestroomFields} from '@/offline/PendingAction';

import {USER_POSITION} from '../builders';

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
