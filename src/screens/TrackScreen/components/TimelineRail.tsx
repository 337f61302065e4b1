import type {ReactNode} from 'react';
import {View} from 'react-native';

interface TimelineRailProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function TimelineRail({isFirst, isLast, children}: TimelineRailProps) {
  return (
    <View aria-hidden className="w-10 items-center self-stretch">
      <View className={isFirst ? 'flex-1' : 'w-[3px] flex-1 bg-primary'} />
      {children}
      <View className={isLast ? 'flex-1' : 'w-[3px] flex-1 bg-primary'} />
    </View>
  );
}
