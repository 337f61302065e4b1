import {PostForm} from '@/components/form/PostForm';
import {TEXT_RULES} from '@/domain/textRules';
import {useRestroomDetail} from '@/hooks/useRestroomDetail';
import type {ScreenProps} from '@/navigation/routes';

export function NoteFormScreen({route}: ScreenProps<'NoteForm'>) {
  const {restroomId, failedActionId} = route.params;
  const {viewer} = useRestroomDetail(restroomId);
  return (
    <PostForm
      title="Add a note"
      prompt="What should the next person know?"
      fieldLabel="Your note"
      placeholder="How to find the door, how clean it is, when there’s a line…"
      submitLabel="Save"
      rule={TEXT_RULES.note}
      restroomId={restroomId}
      failedActionId={failedActionId}
      points={viewer.availablePoints?.note}
      createContribution={text => ({
        kind: 'createNote',
        payload: {restroomId, text},
      })}
    />
  );
}
