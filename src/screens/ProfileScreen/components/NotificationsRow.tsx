import Bell from 'lucide-react-native/icons/bell';
import {View} from 'react-native';

import {describeError} from '@/api/describeError';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {usePushService} from '@/hooks/usePushService';
import {useToast} from '@/hooks/useToast';
import {useUpdateMe} from '@/hooks/useUpdateMe';
import {mergeClasses} from '@/theme/mergeClasses';

const DESCRIPTION =
  'High-fives and promotions. While Loopin is closed, they wait until you open it.';

export function NotificationsRow({isEnabled}: {isEnabled: boolean}) {
  const push = usePushService();
  const showToast = useToast();
  const update = useUpdateMe();
  const isOn = update.isPending ? !isEnabled : isEnabled;

  async function requestPermission() {
    if (!(await push.register())) {
      showToast('Allow notifications for Loopin in your phone’s Settings.');
    }
  }

  return (
    <Touchable
      role="switch"
      aria-label="Notifications"
      aria-checked={isOn}
      accessibilityHint={DESCRIPTION}
      disabled={update.isPending}
      onPress={() =>
        update.mutate(
          {pushEnabled: !isEnabled},
          {
            onSuccess: me => me.pushEnabled && requestPermission(),
            onError: error => showToast(describeError(error), 'error'),
          },
        )
      }
      className="flex-row items-center gap-3 px-5 py-2">
      <Icon source={Bell} size={22} />
      <View className="flex-1">
        <Text className="font-medium">Notifications</Text>
        <Text className="text-meta text-text-secondary">{DESCRIPTION}</Text>
      </View>
      <View
        className={mergeClasses(
          'h-8 w-[52px] rounded-full p-[3px]',
          isOn ? 'items-end bg-primary' : 'items-start bg-border-strong',
        )}>
        <View className="h-[26px] w-[26px] rounded-full bg-on-pin" />
      </View>
    </Touchable>
  );
}
