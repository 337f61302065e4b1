import {useAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {type Toast, toastQueueAtom} from '@/atoms/toastAtom';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {SHADOWS} from '@/theme/shadows';

import {Icon, type IconSource} from './Icon';
import {Text} from './Text';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 60;
/** Clears the Go Now button, the tallest bottom control. */
const BOTTOM_OFFSET = 88;

const ICONS: Record<Toast['kind'], IconSource> = {
  info: Info,
  success: CircleCheck,
  error: CircleAlert,
  points: Sparkles,
};

export function ToastHost() {
  const [[toast], setQueue] = useAtom(toastQueueAtom);
  const bottom = useBottomPadding() + BOTTOM_OFFSET;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setQueue(queue => queue.slice(1)),
      Math.max(
        MIN_DURATION_MS,
        toast.message.length * DURATION_PER_CHARACTER_MS,
      ),
    );
    return () => clearTimeout(timer);
  }, [toast, setQueue]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="pointer-events-none absolute inset-x-5 items-center"
      style={{bottom}}>
      <Animated.View key={toast.message} entering={FadeIn}>
        <View
          className="flex-row items-center gap-2.5 rounded-banner bg-text-primary px-4 py-3"
          style={SHADOWS.control}>
          <Icon source={ICONS[toast.kind]} color="background" />
          <Text
            role="status"
            className="shrink font-medium text-prose text-background">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
