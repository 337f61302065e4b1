import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import {deviceStateAtom, deviceStore} from '../deviceStore';
import {DocumentPickerDialog} from './DocumentPickerDialog';
import {SystemBanner} from './SystemBanner';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = {top: 50, right: 0, bottom: 34, left: 0};
const CLASSIC_INSETS = {top: 20, right: 0, bottom: 0, left: 0};

function StatusBar({height}: {height: number}) {
  const {isAirplaneMode} = useAtomValue(deviceStateAtom, {store: deviceStore});
  return (
    <div
      className="status-bar"
      data-airplane-mode={isAirplaneMode}
      style={{height}}
    />
  );
}

/** What the operating system adds around an app: insets, bars and dialogs. */
export function PhoneShell({children}: {children: ReactNode}) {
  const {width, height} = useWindowDimensions();
  const isNotched = height >= MIN_NOTCHED_HEIGHT;
  const insets = isNotched ? NOTCHED_INSETS : CLASSIC_INSETS;
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <StatusBar height={insets.top} />
      {isNotched && <div className="home-indicator" />}
      <SystemBanner />
      <DocumentPickerDialog />
    </SafeAreaFrameContext>
  );
}
