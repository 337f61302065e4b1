import type {ViewStyle} from 'react-native';

export const SHADOWS = {
  control: {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)'},
  goNow: {boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)'},
  sheet: {boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.11)'},
} satisfies Record<string, ViewStyle>;
