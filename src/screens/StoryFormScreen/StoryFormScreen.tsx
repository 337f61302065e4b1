import Globe from 'lucide-react-native/icons/globe';

import {Notice} from '@/components/Notice';
import {PostForm} from '@/components/form/PostForm';
import {TEXT_RULES} from '@/domain/textRules';
import type {ScreenProps} from '@/navigation/routes';

export function StoryFormScreen({route}: ScreenProps<'StoryForm'>) {
  const {restroomId, failedActionId} = route.params ?? {};
  return (
    <PostForm
      title="Post a story"
      prompt="Had a close call? Tell us."
      fieldLabel="Your story"
      placeholder="Where were you, and how did it end?"
      submitLabel="Post"
      successMessage="Your story is posted."
      rule={TEXT_RULES.story}
      restroomId={restroomId}
      failedActionId={failedActionId}
      createContribution={text => ({
        kind: 'createStory',
        payload: {restroomId: restroomId ?? null, text},
      })}>
      <Notice
        icon={Globe}
        message="Stories are public. Anyone can read yours beside your display name."
      />
    </PostForm>
  );
}
