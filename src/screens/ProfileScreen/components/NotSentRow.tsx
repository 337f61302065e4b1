import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import {MenuRow} from '@/components/MenuRow';
import {useUnsentActionCount} from '@/hooks/useUnsentActionCount';

export function NotSentRow() {
  const navigation = useNavigation();
  const unsentCount = useUnsentActionCount();
  return unsentCount === 0 ? null : (
    <MenuRow
      icon={CloudUpload}
      label="Not sent"
      count={unsentCount}
      hasChevron
      onPress={() => navigation.navigate('FailedActions')}
    />
  );
}
