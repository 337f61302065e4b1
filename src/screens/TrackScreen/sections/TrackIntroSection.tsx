import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {ScrollView, View} from 'react-native';

import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {StateMessage} from '@/components/StateMessage';
import {Text} from '@/components/Text';
import {useIsOnline} from '@/hooks/useIsOnline';

import {TrackIllustration} from '../components/TrackIllustration';

const EXPORT_STEPS = [
  'Open your route in Strava, Komoot, Garmin Connect or your own planner.',
  'Look under Share or More for “Export GPX”, and save the file to your phone.',
  'Come back here and choose that file.',
];

export function TrackIntroSection({onPickFile}: {onPickFile: () => void}) {
  const isOnline = useIsOnline();
  return (
    <>
      <ScrollView contentContainerClassName="gap-4 px-5 pb-6">
        <StateMessage
          illustration={<TrackIllustration />}
          title="Know every stop before you leave"
          description="See each restroom on your run, ride or drive, and the longest stretch without one, even with no signal."
          className="px-0 pb-2 pt-4"
        />
        <Text role="heading" className="font-bold">
          How to get a GPX file
        </Text>
        {EXPORT_STEPS.map((step, index) => (
          <View key={step} accessible className="flex-row items-start gap-3">
            <View className="min-w-6 items-center rounded-full bg-primary-subtle px-1.5 py-0.5">
              <Text className="font-bold text-label text-primary">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1 text-prose">{step}</Text>
          </View>
        ))}
        <Notice
          icon={ShieldCheck}
          message="Your route is saved only on this phone. Loopin checks it once and keeps no copy."
        />
      </ScrollView>
      <BottomBar>
        {!isOnline && (
          <Notice
            tone="warning"
            message="You’re offline. Checking a route needs a connection, just once."
          />
        )}
        <Button label="Choose a GPX file" icon={FileUp} onPress={onPickFile} />
      </BottomBar>
    </>
  );
}
