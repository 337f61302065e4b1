import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {PagedListView} from '@/components/PagedListView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StateMessage} from '@/components/StateMessage';
import {useMyStories} from '@/hooks/useMyStories';
import {useRequireContributor} from '@/hooks/useRequireContributor';
import {DeleteSheet, type Deletion} from '@/modals/DeleteSheet';
import type {ScreenProps} from '@/navigation/routes';

import {StoryRow} from './components/StoryRow';

export function MyStoriesScreen({navigation}: ScreenProps<'MyStories'>) {
  const list = useMyStories();
  const requireContributor = useRequireContributor();
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const postAction = {
    label: 'Post story',
    icon: Pencil,
    onPress: () => requireContributor(() => navigation.navigate('StoryForm')),
  };
  return (
    <ScreenLayout
      title="My stories"
      trailing={
        list.items.length > 0 && <Button variant="link" {...postAction} />
      }>
      <PagedListView
        list={list}
        errorTitle="We couldn’t load your stories"
        emptyState={
          <StateMessage
            icon={BookOpen}
            title="No stories yet"
            description="Everyone has had a close call. Tell yours here, or on the restroom that saved you."
            action={postAction}
          />
        }
        renderItem={story => (
          <StoryRow
            story={story}
            onDelete={() =>
              setDeletion({
                kind: 'deleteStory',
                payload: {restroomId: story.restroomId, storyId: story.id},
              })
            }
          />
        )}
      />
      <DeleteSheet deletion={deletion} onClose={() => setDeletion(null)} />
    </ScreenLayout>
  );
}
