import {View} from 'react-native';

import {Skeleton} from './Skeleton';

export function SkeletonList({rowCount = 4}: {rowCount?: number}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="gap-6 px-5 py-4">
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="flex-row gap-3">
          <Skeleton className="h-8 w-8 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
