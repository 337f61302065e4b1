import {useNavigation} from '@react-navigation/native';
import {match} from 'ts-pattern';

import {useRequireContributor} from '@/hooks/useRequireContributor';
import type {Deletion} from '@/modals/DeleteSheet';

import type {PostRow} from '../hooks/usePostRows';
import type {FlagTarget} from '../modals/FlagSheet';
import {PostItem} from './PostItem';
import {PostListFooter} from './PostListFooter';
import {PostListHeading} from './PostListHeading';

interface PostListRowProps {
  row: PostRow;
  restroomId: string;
  onFlag: (target: FlagTarget) => void;
  onDelete: (deletion: Deletion) => void;
}

export function PostListRow({
  row,
  restroomId,
  onFlag,
  onDelete,
}: PostListRowProps) {
  const navigation = useNavigation();
  const requireContributor = useRequireContributor();
  const isNote = row.type === 'note';
  const openForm = () =>
    requireContributor(() =>
      navigation.navigate(isNote ? 'NoteForm' : 'StoryForm', {restroomId}),
    );

  return match(row)
    .with({kind: 'heading'}, ({type, count}) => (
      <PostListHeading type={type} count={count} onWrite={openForm} />
    ))
    .with({kind: 'post'}, ({type, post, isFirst}) => (
      <PostItem
        type={type}
        post={post}
        hasDivider={!isFirst}
        onFlag={() => onFlag({type, id: post.id, author: post.author})}
        onDelete={() =>
          onDelete(
            isNote
              ? {kind: 'deleteNote', payload: {restroomId, noteId: post.id}}
              : {kind: 'deleteStory', payload: {restroomId, storyId: post.id}},
          )
        }
      />
    ))
    .with({kind: 'footer'}, ({type, list}) => (
      <PostListFooter type={type} list={list} />
    ))
    .exhaustive();
}
