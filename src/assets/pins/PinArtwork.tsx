import type {ComponentType} from 'react';
import type {SvgProps} from 'react-native-svg';

import type {ColorToken} from '@/theme/colors';
import {useTheme} from '@/theme/useTheme';

import GonePin from './ic_pin_gone.svg';
import GonePortablePin from './ic_pin_gone_portable.svg';
import PendingPin from './ic_pin_pending.svg';
import PendingPortablePin from './ic_pin_pending_portable.svg';
import PermanentPin from './ic_pin_permanent.svg';
import PortablePin from './ic_pin_portable.svg';
import SelectedPin from './ic_pin_selected.svg';
import SelectedPortablePin from './ic_pin_selected_portable.svg';
import StalePin from './ic_pin_stale.svg';
import StalePortablePin from './ic_pin_stale_portable.svg';
import pinColors from './pinColors.json';

export type PinName = keyof typeof pinColors;

const PIN_COMPONENTS: Record<PinName, ComponentType<SvgProps>> = {
  permanent: PermanentPin,
  portable: PortablePin,
  stale: StalePin,
  stale_portable: StalePortablePin,
  gone: GonePin,
  gone_portable: GonePortablePin,
  pending: PendingPin,
  pending_portable: PendingPortablePin,
  selected: SelectedPin,
  selected_portable: SelectedPortablePin,
};

interface PinArtworkProps {
  name: PinName;
  /** Side of the square to fit the pin in; omit it for the natural size. */
  size?: number;
}

export function PinArtwork({name, size}: PinArtworkProps) {
  const {colors} = useTheme();
  const Pin = PIN_COMPONENTS[name];
  return (
    <Pin
      color={colors[pinColors[name] as ColorToken]}
      {...(size !== undefined && {width: size, height: size})}
    />
  );
}
