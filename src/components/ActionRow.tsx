import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Button} from './Button';
import {Text} from './Text';

interface ActionRowProps {
  artwork: ReactNode;
  title: string;
  description: string;
  actionLabel: string;
  isLoading?: boolean;
  onAction: () => void;
}

/** A list row with one button, which is spoken together with the row's title. */
export function ActionRow({
  artwork,
  title,
  description,
  actionLabel,
  isLoading,
  onAction,
}: ActionRowProps) {
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      {artwork}
      <View accessible className="flex-1">
        <Text className="font-semibold">{title}</Text>
        <Text className="text-meta text-text-secondary">{description}</Text>
      </View>
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${title}`}
        variant="secondary"
        size="compact"
        isLoading={isLoading}
        onPress={onAction}
      />
    </View>
  );
}
