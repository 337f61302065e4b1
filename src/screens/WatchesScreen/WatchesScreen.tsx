import {ScreenLayout} from '@/components/ScreenLayout';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SectionBand} from '@/components/SectionBand';

import {PairedWatchesSection} from './sections/PairedWatchesSection';
import {PairingSection} from './sections/PairingSection';

export function WatchesScreen() {
  return (
    <ScreenLayout title="Watches">
      <ScreenScrollView>
        <PairingSection />
        <SectionBand />
        <PairedWatchesSection />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
