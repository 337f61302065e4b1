import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';

export function DetailSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Skeleton className="h-32 rounded-none" />
      <View className="gap-3 p-5">
        <Skeleton className="h-6 w-24" />
        <Skeleton className="h-8 w-3/5" />
        <Skeleton className="h-4 w-4/5" />
        <Skeleton className="mt-2 h-24 rounded-tile" />
      </View>
    </View>
  );
}
