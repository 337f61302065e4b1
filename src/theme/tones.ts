import type {ColorToken} from './colors';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

interface ToneStyle {
  backgroundClass: string;
  textClass: string;
  iconColor: ColorToken;
}

/** A tinted background with the text and icon colour that suit it. */
export const TONES: Record<Tone, ToneStyle> = {
  neutral: {
    backgroundClass: 'bg-surface-muted',
    textClass: 'text-text-secondary',
    iconColor: 'text-secondary',
  },
  primary: {
    backgroundClass: 'bg-primary-subtle',
    textClass: 'text-primary',
    iconColor: 'primary',
  },
  success: {
    backgroundClass: 'bg-success-subtle',
    textClass: 'text-success',
    iconColor: 'success',
  },
  warning: {
    backgroundClass: 'bg-warning-subtle',
    textClass: 'text-warning',
    iconColor: 'warning',
  },
  danger: {
    backgroundClass: 'bg-danger-subtle',
    textClass: 'text-danger',
    iconColor: 'danger',
  },
};
