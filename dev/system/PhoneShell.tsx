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
    <div className="status-bar" style={{height}} aria-hidden>
      <svg width="66" height="13" viewBox="0 0 66 13" fill="currentColor">
        {isAirplaneMode ? (
          <path d="M34 6.5c0-.7-1-1.1-2-1.1h-3L25 0h-1.5l2 5.4h-3L21.2 3.6H20l.8 2.9-.8 2.9h1.2l1.3-1.8h3l-2 5.4H25l4-5.4h3c1 0 2-.4 2-1.1z" />
        ) : (
          <path d="M17 8h3v4h-3zM21.5 6h3v6h-3zM26 3.5h3V12h-3zM30.5 1h3v11h-3z" />
        )}
        <rect x="41" y="1" width="22" height="11" rx="3.5" />
        <rect x="64" y="4.5" width="1.5" height="4" rx="0.75" />
      </svg>
    </div>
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
