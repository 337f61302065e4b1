import type {QueryClient, QueryKey} from '@tanstack/react-query';

import type {RestroomDetail} from '@/api/generated';
import type {Store} from '@/atoms/Store';
import {savedProfileAtom} from '@/atoms/sessionAtoms';
import {queryKeys} from '@/hooks/queryKeys';
import {updateCachedPages} from '@/hooks/updateCachedPages';
import {
  type PendingAction,
  getDeletedRecordId,
  getRestroomId,
} from '@/offline/PendingAction';
import {buildNote, buildStory} from '@/offline/applyPendingPosts';
import {applyPendingViewerActions} from '@/offline/applyPendingViewerActions';
import {evictKnownRestroom, upsertKnownRestroom} from '@/offline/restroomCache';
import type {ActionResponse} from '@/offline/sendAction';

interface Item {
  id: string;
}

/** Removes `itemId` from a cached list, and puts `newItem` first if given. */
function replaceItem(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
  newItem?: Item,
): void {
  updateCachedPages<Item>(queryClient, {queryKey}, (items, pageIndex) => [
    ...(newItem && pageIndex === 0 ? [newItem] : []),
    ...items.filter(({id}) => id !== itemId),
  ]);
}

function updateLists(
  store: Store,
  queryClient: QueryClient,
  action: PendingAction,
  restroom: RestroomDetail | null,
): void {
  const {userId} = action;
  const restroomId = getRestroomId(action) ?? '';
  const notesKey = queryKeys.notes(userId, restroomId);
  const storyKeys = [
    queryKeys.stories(userId, restroomId),
    queryKeys.myStories(userId),
  ];
  const me = store.get(savedProfileAtom);
  const deletedId = getDeletedRecordId(action);

  if (deletedId !== null) {
    [notesKey, ...storyKeys, queryKeys.myRestrooms(userId)].forEach(key =>
      replaceItem(queryClient, key, deletedId),
    );
  } else if (restroom?.createdBy === userId) {
    replaceItem(
      queryClient,
      queryKeys.myRestrooms(userId),
      restroomId,
      restroom,
    );
  } else if (action.kind === 'createNote' && me !== null) {
    replaceItem(queryClient, notesKey, action.id, buildNote(action, me));
  } else if (action.kind === 'createStory' && me !== null) {
    storyKeys.forEach(key =>
      replaceItem(queryClient, key, action.id, buildStory(action, me)),
    );
  }
}

function applyToViewer(
  detail: RestroomDetail | undefined,
  action: PendingAction,
): RestroomDetail | undefined {
  if (!detail?.viewer) {
    return detail;
  }
  const {stars, hasHighFived} = applyPendingViewerActions(detail.viewer, [
    action,
  ]);
  return {...detail, viewer: {...detail.viewer, stars, hasHighFived}};
}

/**
 * Writes a sent action into the cached server data, so that its record stays on
 * screen between leaving the queue and the next read.
 */
export function applySentAction(
  store: Store,
  queryClient: QueryClient,
  action: PendingAction,
  {restroom}: ActionResponse,
): void {
  updateLists(store, queryClient, action, restroom);
  const restroomId = getRestroomId(action);
  if (restroomId === null) {
    return;
  }
  if (action.kind === 'deleteRestroom') {
    evictKnownRestroom(store, restroomId);
  } else if (restroom !== null) {
    upsertKnownRestroom(store, restroom);
  }
  queryClient.setQueryData<RestroomDetail>(
    queryKeys.restroomDetail(action.userId, restroomId),
    detail => restroom ?? applyToViewer(detail, action),
  );
}
