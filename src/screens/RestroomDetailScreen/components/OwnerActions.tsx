import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {DeleteSheet, type Deletion} from '@/modals/DeleteSheet';

export function OwnerActions({restroomId}: {restroomId: string}) {
  const navigation = useNavigation();
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  return (
    <View className="flex-row gap-2">
      <Button
        label="Edit"
        accessibilityLabel="Edit pin"
        icon={Pencil}
        size="compact"
        variant="secondary"
        className="flex-1"
        onPress={() => navigation.navigate('RestroomForm', {restroomId})}
      />
      <Button
        label="Delete"
        accessibilityLabel="Delete pin"
        icon={Trash}
        size="compact"
        variant="danger"
        className="flex-1"
        onPress={() =>
          setDeletion({kind: 'deleteRestroom', payload: {restroomId}})
        }
      />
      <DeleteSheet
        deletion={deletion}
        onClose={() => setDeletion(null)}
        onConfirm={() => navigation.goBack()}
      />
    </View>
  );
}
