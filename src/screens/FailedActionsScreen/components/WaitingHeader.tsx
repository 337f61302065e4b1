import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useAppDependencies} from '@/hooks/useAppDependencies';
import {useSession} from '@/hooks/useSession';
import {useToast} from '@/hooks/useToast';
import {pendingActionsAtom} from '@/offline/actionAtoms';

export function WaitingHeader() {
  const navigation = useNavigation();
  const {replayWorker, store} = useAppDependencies();
  const {isExpired} = useSession();
  const showToast = useToast();
  const replay = useMutation({
    mutationFn: () => replayWorker.replayWithoutBackoff(),
    onSettled: () => {
      if (store.get(pendingActionsAtom).length > 0) {
        showToast('Couldn’t send yet. We’ll keep trying.');
      }
    },
  });

  return (
    <View className="px-5 pb-3 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" className="font-bold text-section">
          Waiting to send
        </Text>
        <Button
          variant="link"
          label={isExpired ? 'Sign in' : 'Send now'}
          isLoading={replay.isPending}
          onPress={() =>
            isExpired ? navigation.navigate('SignIn') : replay.mutate()
          }
        />
      </View>
      <Text className="text-label text-text-secondary">
        {isExpired
          ? 'You’ve been signed out. Sign in to the same account to send these.'
          : 'Saved on this phone. These go out by themselves when Loopin can be reached.'}
      </Text>
    </View>
  );
}
