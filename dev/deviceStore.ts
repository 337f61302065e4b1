import {atom, createStore} from 'jotai';
import {atomWithStorage} from 'jotai/utils';

import type {Unsubscribe} from '@/services/Unsubscribe';

import {
  DEFAULT_DEVICE_STATE,
  DEVICE_STATE_KEY,
  type DeviceState,
} from './deviceState';

// localStorage survives a reload, and its events reach the other frame.
const overridesAtom = atomWithStorage<Partial<DeviceState>>(
  DEVICE_STATE_KEY,
  {},
  undefined,
  {getOnInit: true},
);

export const deviceStateAtom = atom<DeviceState>(get => ({
  ...DEFAULT_DEVICE_STATE,
  ...get(overridesAtom),
}));

export const deviceStore = createStore();

// The atom listens for storage events only while it has a subscriber.
deviceStore.sub(deviceStateAtom, () => {});

export function getDeviceState(): DeviceState {
  return deviceStore.get(deviceStateAtom);
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  deviceStore.set(overridesAtom, overrides => ({...overrides, ...changes}));
}

/** Calls `listener` when the JSON of the selected value changes. */
export function watchDeviceState(
  select: (state: DeviceState) => unknown,
  listener: () => void,
): Unsubscribe {
  const selectionAtom = atom(get =>
    JSON.stringify(select(get(deviceStateAtom))),
  );
  return deviceStore.sub(selectionAtom, listener);
}
