import {View} from 'react-native';

import {formatNumber} from '@/domain/plural';

import {Text} from './Text';

export function CountPill({count}: {count: number}) {
  return (
    <View className="min-w-7 items-center rounded-full bg-primary-subtle px-2.5 py-0.5">
      <Text className="font-bold text-label text-primary">
        {formatNumber(count)}
      </Text>
    </View>
  );
}
