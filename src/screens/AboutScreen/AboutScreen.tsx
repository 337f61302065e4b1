import {View} from 'react-native';

import AppIcon from '@/assets/icons/ic_app.svg';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SectionBand} from '@/components/SectionBand';
import {Text} from '@/components/Text';

import {CreditsSection} from './sections/CreditsSection';
import {PrivacySection} from './sections/PrivacySection';

export function AboutScreen() {
  return (
    <ScreenLayout title="About and privacy">
      <ScreenScrollView>
        <View className="flex-row items-center gap-4 px-5 pb-6 pt-3">
          <AppIcon width={64} height={64} />
          <View className="flex-1">
            <Text className="font-bold text-headline">Loopin</Text>
            <Text className="text-prose text-text-secondary">
              Free, with no ads, purchases or analytics.
            </Text>
          </View>
        </View>
        <SectionBand />
        <PrivacySection />
        <SectionBand />
        <CreditsSection />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
