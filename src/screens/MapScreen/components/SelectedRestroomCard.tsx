import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {FLOATING_SURFACE_CLASS, IconButton} from '@/components/IconButton';
import {RestroomRow} from '@/components/RestroomRow';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {SHADOWS} from '@/theme/shadows';

interface SelectedRestroomCardProps {
  restroom: KnownRestroom;
  onPress: (restroom: KnownRestroom) => void;
  onClose: () => void;
}

export function SelectedRestroomCard({
  restroom,
  onPress,
  onClose,
}: SelectedRestroomCardProps) {
  return (
    <View
      className={`flex-row rounded-card pl-4 ${FLOATING_SURFACE_CLASS}`}
      style={SHADOWS.control}>
      <RestroomRow
        isCompact
        restroom={restroom}
        onPress={onPress}
        className="flex-1"
      />
      <IconButton
        icon={X}
        iconSize={20}
        color="text-secondary"
        label="Clear selection"
        onPress={onClose}
        className="mt-1.5"
      />
    </View>
  );
}
