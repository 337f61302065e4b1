import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type {ReactNode} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {FLOATING_SURFACE_CLASS, IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {SHADOWS} from '@/theme/shadows';

import {passThroughStyle} from '../components/passThroughStyle';
import type {MapActions} from '../hooks/useMapActions';

interface MapControlsSectionProps {
  /** Banners and cards, stacked under the header. */
  children: ReactNode;
  actions: MapActions;
  hasTrackButton: boolean;
  hasAddButton: boolean;
  hasRecenterButton: boolean;
  isZoomedOut: boolean;
  onRecenter: () => void;
  onNoticesLayout: (event: LayoutChangeEvent) => void;
}

export function MapControlsSection({
  children,
  actions,
  hasTrackButton,
  hasAddButton,
  hasRecenterButton,
  isZoomedOut,
  onRecenter,
  onNoticesLayout,
}: MapControlsSectionProps) {
  return (
    <View className="flex-1 gap-2 px-5 pb-3 pt-2" style={passThroughStyle}>
      <View className="gap-2" onLayout={onNoticesLayout}>
        {children}
      </View>
      <View
        className="flex-1 flex-col flex-wrap-reverse content-start justify-end gap-3"
        style={passThroughStyle}>
        {hasTrackButton && (
          <Touchable
            aria-label="My route"
            onPress={actions.openTrack}
            style={SHADOWS.control}
            className={`mb-auto flex-row items-center gap-2 self-start rounded-full px-4 ${FLOATING_SURFACE_CLASS}`}>
            <Icon source={Route} size={18} />
            <Text className="font-semibold text-label">My route</Text>
          </Touchable>
        )}
        {hasAddButton && (
          <IconButton
            isFloating
            icon={Plus}
            label="Add a restroom"
            onPress={actions.addRestroom}
          />
        )}
        {hasRecenterButton && (
          <IconButton
            isFloating
            icon={LocateFixed}
            color="primary"
            label="Show my location"
            onPress={onRecenter}
          />
        )}
      </View>
      {isZoomedOut && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center">
          <View className="rounded-full bg-text-primary px-4 py-2">
            <Text className="font-medium text-label text-background">
              Zoom in to see restrooms
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
