import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {mergeClasses} from '@/theme/mergeClasses';
import {TONES, type Tone} from '@/theme/tones';

import {Icon, type IconSource} from './Icon';
import {Text} from './Text';

const DEFAULT_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  /** For a notice that reports the result of an action. */
  isAlert?: boolean;
  className?: string;
}

export function Notice({
  message,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  isAlert = false,
  className,
}: NoticeProps) {
  const {backgroundClass, textClass, iconColor} = TONES[tone];
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-2.5 rounded-banner px-3.5 py-2.5',
        backgroundClass,
        className,
      )}>
      <Icon source={icon} size={18} color={iconColor} />
      <Text
        role={isAlert ? 'alert' : undefined}
        className={mergeClasses('flex-1 font-medium text-label', textClass)}>
        {message}
      </Text>
    </View>
  );
}
