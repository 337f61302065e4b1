import dayjs from 'dayjs';
import {match} from 'ts-pattern';

import type {ApiClient} from '@/api/createApiClient';
import * as api from '@/api/generated';
import {getApiError} from '@/api/requestFailure';

import {type PendingAction, getDeletedRecordId} from './PendingAction';

export interface ActionResponse {
  pointsAwarded: number;
  promotedRank: api.Rank | null;
  /** The restroom as stored, when the response carries it. */
  restroom: api.RestroomDetail | null;
}

const EMPTY_RESPONSE: ActionResponse = {
  pointsAwarded: 0,
  promotedRank: null,
  restroom: null,
};

const FLAG_OPERATIONS = {
  restroom: api.flagRestroom,
  note: api.flagNote,
  story: api.flagStory,
};

type Award = Omit<ActionResponse, 'restroom'>;

function readAward({data}: {data: Award}): ActionResponse {
  const {pointsAwarded, promotedRank} = data;
  return {pointsAwarded, promotedRank, restroom: null};
}

function readRestroom({data}: {data: api.RestroomDetail}): ActionResponse {
  return {...EMPTY_RESPONSE, restroom: data};
}

function ignoreBody(): ActionResponse {
  return EMPTY_RESPONSE;
}

function requestAction(
  client: ApiClient,
  action: PendingAction,
): Promise<ActionResponse> {
  const {id, userId} = action;
  const options = {client, userId, throwOnError: true} as const;
  const getOptions = (pathId: string) => ({...options, path: {id: pathId}});

  return match(action)
    .with({kind: 'createRestroom'}, async ({payload}) => {
      const {fields, allowDuplicate} = payload;
      const body = {...fields, id, allowDuplicate};
      const {data} = await api.createRestroom({...options, body});
      const {pointsAwarded, promotedRank, ...restroom} = data;
      return {pointsAwarded, promotedRank, restroom};
    })
    .with({kind: 'updateRestroom'}, ({payload: {restroomId, fields}}) =>
      api
        .updateRestroom({...getOptions(restroomId), body: fields})
        .then(readRestroom),
    )
    .with({kind: 'deleteRestroom'}, ({payload}) =>
      api.deleteRestroom(getOptions(payload.restroomId)).then(ignoreBody),
    )
    .with({kind: 'rateRestroom'}, ({payload: {restroomId, stars}}) =>
      api
        .rateRestroom({...getOptions(restroomId), body: {stars}})
        .then(readAward),
    )
    .with({kind: 'deleteRating'}, ({payload}) =>
      api.deleteRating(getOptions(payload.restroomId)).then(ignoreBody),
    )
    .with({kind: 'verifyRestroom'}, ({payload: {restroomId, outcome}}) => {
      const ageSeconds = Math.max(0, dayjs().diff(action.createdAt, 'second'));
      const body = {id, outcome, ageSeconds};
      return api
        .verifyRestroom({...getOptions(restroomId), body})
        .then(readAward);
    })
    .with({kind: 'createNote'}, ({payload: {restroomId, text}}) =>
      api
        .createNote({...getOptions(restroomId), body: {id, text}})
        .then(readAward),
    )
    .with({kind: 'deleteNote'}, ({payload}) =>
      api.deleteNote(getOptions(payload.noteId)).then(ignoreBody),
    )
    .with({kind: 'createStory'}, ({payload}) =>
      api.createStory({...options, body: {...payload, id}}).then(readAward),
    )
    .with({kind: 'deleteStory'}, ({payload}) =>
      api.deleteStory(getOptions(payload.storyId)).then(ignoreBody),
    )
    .with({kind: 'giveHighFive'}, ({payload}) =>
      api.giveHighFive(getOptions(payload.restroomId)).then(readAward),
    )
    .with({kind: 'flagContent'}, ({payload: {targetType, targetId, reason}}) =>
      FLAG_OPERATIONS[targetType]({
        ...getOptions(targetId),
        body: {reason},
      }).then(ignoreBody),
    )
    .with({kind: 'reportAttributes'}, ({payload: {restroomId, report}}) =>
      api
        .reportAttributes({...getOptions(restroomId), body: report})
        .then(readRestroom),
    )
    .exhaustive();
}

/** Makes one attempt. Deleting a record that does not exist is a success. */
export async function sendAction(
  client: ApiClient,
  action: PendingAction,
): Promise<ActionResponse> {
  try {
    return await requestAction(client, action);
  } catch (error) {
    const isDeletion =
      action.kind === 'deleteRating' || getDeletedRecordId(action) !== null;
    if (isDeletion && getApiError(error)?.code === 'not_found') {
      return EMPTY_RESPONSE;
    }
    throw error;
  }
}
