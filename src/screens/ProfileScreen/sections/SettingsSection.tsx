import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import UserX from 'lucide-react-native/icons/user-x';
import Watch from 'lucide-react-native/icons/watch';
import {View} from 'react-native';

import type {Me} from '@/api/generated';
import {MenuRow} from '@/components/MenuRow';

import {GroupHeading} from '../components/GroupHeading';
import {NotificationsRow} from '../components/NotificationsRow';
import {UnitsRow} from '../components/UnitsRow';

export function SettingsSection({me}: {me: Me | undefined}) {
  const navigation = useNavigation();
  return (
    <View className="pb-1.5">
      <GroupHeading title="Settings" />
      <UnitsRow />
      {me && (
        <>
          <NotificationsRow isEnabled={me.pushEnabled} />
          <MenuRow
            icon={Watch}
            label="Watches"
            hasChevron
            onPress={() => navigation.navigate('Watches')}
          />
          <MenuRow
            icon={UserX}
            label="Blocked users"
            hasChevron
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </>
      )}
      <MenuRow
        icon={Info}
        label="About and privacy"
        hasChevron
        onPress={() => navigation.navigate('About')}
      />
    </View>
  );
}
