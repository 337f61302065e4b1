import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';

interface ListHeadingProps {
  title: string;
  trailing?: ReactNode;
}

export function ListHeading({title, trailing}: ListHeadingProps) {
  useAnnouncement(title);
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-5">
      <Text role="heading" className="font-bold text-section">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
