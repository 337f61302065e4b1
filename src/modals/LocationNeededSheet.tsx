import {useSetAtom} from 'jotai';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import LocationNeededIllustration from '@/assets/illustrations/il_location_needed.svg';
import {retryLocationAtom} from '@/atoms/locationAtoms';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import type {LocationFailure} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

import {Sheet} from './Sheet';

const TITLE = 'Location needed';

const DESCRIPTIONS: Record<LocationFailure, string> = {
  denied:
    'Go Now uses your location to find the nearest restroom. Turn it on for Loopin in Settings.',
  servicesOff:
    'Location is switched off on this phone. Turn it on in Settings to find the nearest restroom.',
  unavailable:
    'We can’t tell where you are right now. Move outside or near a window, then try again.',
};

interface LocationNeededSheetProps {
  /** Null hides the sheet. */
  failure: LocationFailure | null;
  onSearch: () => void;
  onClose: () => void;
}

export function LocationNeededSheet({
  failure,
  onSearch,
  onClose,
}: LocationNeededSheetProps) {
  const {links} = useServices();
  const retryLocation = useSetAtom(retryLocationAtom);
  const actions = {
    denied: {label: 'Open settings', onPress: () => links.openAppSettings()},
    servicesOff: {
      label: 'Open settings',
      onPress: () => links.openLocationSettings(),
    },
    unavailable: {label: 'Try again', onPress: retryLocation},
  };

  return (
    <Sheet isVisible={failure !== null} onClose={onClose} label={TITLE}>
      {failure && (
        <View className="gap-2 px-5 pt-4">
          <View aria-hidden className="items-center pb-2">
            <LocationNeededIllustration />
          </View>
          <Text role="heading" className="text-center font-bold text-headline">
            {TITLE}
          </Text>
          <Text className="pb-3 text-center text-text-secondary">
            {DESCRIPTIONS[failure]}
          </Text>
          <Button {...actions[failure]} />
          <Button
            label="Search by name instead"
            variant="secondary"
            onPress={onSearch}
          />
          <IconButton
            icon={X}
            label="Close"
            color="text-secondary"
            onPress={onClose}
            className="absolute right-2 top-0"
          />
        </View>
      )}
    </Sheet>
  );
}
