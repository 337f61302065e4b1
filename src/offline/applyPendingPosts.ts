import type {Me, Note, Story} from '@/api/generated';

import {
  type ActionOfKind,
  type PendingAction,
  getDeletedRecordId,
} from './PendingAction';

export type KnownNote = Note & {isPending?: boolean};
export type KnownStory = Story & {isPending?: boolean};

function buildPostFields(
  action: ActionOfKind<'createNote' | 'createStory'>,
  {id, displayName, rank}: Me,
): Omit<Note, 'restroomId'> {
  return {
    id: action.id,
    text: action.payload.text,
    status: 'visible',
    createdAt: action.createdAt,
    author: {id, displayName: displayName ?? '', rank},
  };
}

export function buildNote(action: ActionOfKind<'createNote'>, me: Me): Note {
  const {restroomId} = action.payload;
  return {...buildPostFields(action, me), restroomId};
}

export function buildStory(action: ActionOfKind<'createStory'>, me: Me): Story {
  const {restroomId} = action.payload;
  return {...buildPostFields(action, me), restroomId, restroomName: null};
}

/**
 * Puts `pendingPosts` (oldest first) before `posts` (newest first), and removes
 * the posts that `actions` delete.
 */
function mergePosts<Post extends Note | Story>(
  posts: readonly Post[],
  pendingPosts: readonly Post[],
  actions: readonly PendingAction[],
): (Post & {isPending?: boolean})[] {
  const pendingIds = new Set(pendingPosts.map(({id}) => id));
  const deletedIds = new Set(actions.map(getDeletedRecordId));
  return [
    ...pendingPosts.map(post => ({...post, isPending: true})).reverse(),
    // After a lost reply, the server already lists a post that is still pending.
    ...posts.filter(({id}) => !pendingIds.has(id)),
  ].filter(({id}) => !deletedIds.has(id));
}

export function applyPendingNotes(
  notes: readonly Note[],
  actions: readonly PendingAction[],
  me: Me | null,
): KnownNote[] {
  const pendingNotes = actions.flatMap(action =>
    action.kind === 'createNote' && me !== null ? [buildNote(action, me)] : [],
  );
  return mergePosts(notes, pendingNotes, actions);
}

export function applyPendingStories(
  stories: readonly Story[],
  actions: readonly PendingAction[],
  me: Me | null,
): KnownStory[] {
  const pendingStories = actions.flatMap(action =>
    action.kind === 'createStory' && me !== null
      ? [buildStory(action, me)]
      : [],
  );
  return mergePosts(stories, pendingStories, actions);
}
