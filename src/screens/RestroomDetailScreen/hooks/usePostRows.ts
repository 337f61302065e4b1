import type {RestroomDetail} from '@/api/generated';
import {useNotes} from '@/hooks/useNotes';
import type {PagedList} from '@/hooks/usePagedList';
import {useStories} from '@/hooks/useStories';
import type {KnownNote, KnownStory} from '@/offline/applyPendingPosts';

export type PostType = 'note' | 'story';
export type Post = KnownNote | KnownStory;

export type PostRow = {key: string; type: PostType} & (
  | {kind: 'heading'; count: number}
  | {kind: 'post'; post: Post; isFirst: boolean}
  | {kind: 'footer'; list: PagedList<Post>}
);

function createRows(
  type: PostType,
  list: PagedList<Post>,
  serverCount = 0,
): PostRow[] {
  const count = list.hasNextPage
    ? Math.max(serverCount, list.items.length)
    : list.items.length;
  return [
    {key: `${type}:heading`, type, kind: 'heading', count},
    ...list.items.map((post, index): PostRow => ({
      key: post.id,
      type,
      kind: 'post',
      post,
      isFirst: index === 0,
    })),
    {key: `${type}:footer`, type, kind: 'footer', list},
  ];
}

/** Flattens the notes and the stories into the rows of one virtualised list. */
export function usePostRows(
  restroomId: string,
  detail: RestroomDetail | undefined,
): PostRow[] {
  return [
    ...createRows('note', useNotes(restroomId), detail?.noteCount),
    ...createRows('story', useStories(restroomId), detail?.storyCount),
  ];
}
