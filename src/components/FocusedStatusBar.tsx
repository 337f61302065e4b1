import {useIsFocused} from '@react-navigation/native';
import {StatusBar, type StatusBarStyle} from 'react-native';

/** Overrides the status bar only while its screen is on top. */
export function FocusedStatusBar({barStyle}: {barStyle: StatusBarStyle}) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
