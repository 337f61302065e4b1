import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';

import EmptyMapIllustration from '@/assets/illustrations/il_empty_map.svg';
import {IconButton} from '@/components/IconButton';
import {PagedListView} from '@/components/PagedListView';
import {RestroomRow} from '@/components/RestroomRow';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StateMessage} from '@/components/StateMessage';
import {formatRestroomName} from '@/domain/restroomName';
import {useMyRestrooms} from '@/hooks/useMyRestrooms';
import {useRequireContributor} from '@/hooks/useRequireContributor';
import {DeleteSheet, type Deletion} from '@/modals/DeleteSheet';
import type {ScreenProps} from '@/navigation/routes';

export function MyRestroomsScreen({navigation}: ScreenProps<'MyRestrooms'>) {
  const list = useMyRestrooms();
  const requireContributor = useRequireContributor();
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  return (
    <ScreenLayout title="My pins">
      <PagedListView
        list={list}
        errorTitle="We couldn’t load your pins"
        emptyState={
          <StateMessage
            illustration={<EmptyMapIllustration />}
            title="No pins yet"
            description="Know a restroom that the map is missing? Add it, and it shows up here."
            action={{
              label: 'Add a restroom',
              icon: Plus,
              onPress: () =>
                requireContributor(() => navigation.navigate('RestroomForm')),
            }}
          />
        }
        renderItem={restroom => (
          <View className="flex-row items-start gap-1 pl-5 pr-2">
            <RestroomRow
              restroom={restroom}
              className="flex-1"
              onPress={({id}) =>
                navigation.navigate('RestroomDetail', {restroomId: id})
              }
            />
            <IconButton
              icon={Trash}
              iconSize={20}
              color="text-secondary"
              label={`Delete ${formatRestroomName(restroom)}`}
              className="mt-2.5"
              onPress={() =>
                setDeletion({
                  kind: 'deleteRestroom',
                  payload: {restroomId: restroom.id},
                })
              }
            />
          </View>
        )}
      />
      <DeleteSheet deletion={deletion} onClose={() => setDeletion(null)} />
    </ScreenLayout>
  );
}
