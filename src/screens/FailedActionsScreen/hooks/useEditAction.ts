import {useNavigation} from '@react-navigation/native';
import {match} from 'ts-pattern';

import type {FailedAction} from '@/offline/PendingAction';

/** Returns a function that opens the action's form, or null when no edit can help. */
export function useEditAction({
  action,
  refusal,
}: FailedAction): (() => void) | null {
  const navigation = useNavigation();
  const failedActionId = action.id;
  if (refusal?.code === 'not_found') {
    return null;
  }
  return match(action)
    .with(
      {kind: 'createRestroom'},
      () => () => navigation.navigate('RestroomForm', {failedActionId}),
    )
    .with(
      {kind: 'updateRestroom'},
      ({payload: {restroomId}}) =>
        () =>
          navigation.navigate('RestroomForm', {failedActionId, restroomId}),
    )
    .with(
      {kind: 'createNote'},
      ({payload: {restroomId}}) =>
        () =>
          navigation.navigate('NoteForm', {failedActionId, restroomId}),
    )
    .with(
      {kind: 'createStory'},
      ({payload}) =>
        () =>
          navigation.navigate('StoryForm', {
            failedActionId,
            restroomId: payload.restroomId ?? undefined,
          }),
    )
    .otherwise(() => null);
}
