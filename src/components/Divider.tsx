import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

export function Divider({className}: {className?: string}) {
  return <View className={mergeClasses('h-px bg-border', className)} />;
}
