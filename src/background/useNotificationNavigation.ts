import {
  CommonActions,
  getStateFromPath,
  useNavigation,
} from '@react-navigation/native';
import {useEffect} from 'react';

import {LINKING} from '@/navigation/linking';
import {useServices} from '@/services/ServicesContext';

/** Opens a tapped notification's screen on top of the current one, so an open form keeps its text. */
export function useNotificationNavigation(): void {
  const {notifications} = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.onPress(url => {
        const path = url.replace(LINKING.prefixes[0], '');
        const route = getStateFromPath(path, LINKING.config)?.routes.at(-1);
        if (route !== undefined) {
          navigation.dispatch(CommonActions.navigate(route.name, route.params));
        }
      }),
    [notifications, navigation],
  );
}
