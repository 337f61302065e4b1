import Watch from 'lucide-react-native/icons/watch';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {StateMessage} from '@/components/StateMessage';

import {useWatchPairing} from '../hooks/useWatchPairing';

export function PairingSection() {
  const {isPairing, errorMessage, startPairing} = useWatchPairing();
  return (
    <View className="gap-3 px-5 pb-6">
      <StateMessage
        icon={Watch}
        title="Leave the phone at home"
        description="Loopin on your watch finds the nearest restrooms by itself. Pair it to drop pins from your wrist, too."
        className="px-0 pb-2 pt-5"
      />
      {errorMessage && <Notice isAlert tone="warning" message={errorMessage} />}
      {isPairing && (
        <Notice isAlert tone="primary" message="Open Loopin on your watch." />
      )}
      <Button
        label={isPairing ? 'Pairing…' : 'Pair a watch'}
        isLoading={isPairing}
        onPress={startPairing}
      />
    </View>
  );
}
