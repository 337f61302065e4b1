import {SectionBand} from '@/components/SectionBand';
import {useMe} from '@/hooks/useMe';

import {ProfileLayout} from './components/ProfileLayout';
import {AccountSection} from './sections/AccountSection';
import {ContributionsSection} from './sections/ContributionsSection';
import {GuestSection} from './sections/GuestSection';
import {RankSection} from './sections/RankSection';
import {SettingsSection} from './sections/SettingsSection';
import {StatsSection} from './sections/StatsSection';

export function ProfileScreen() {
  const me = useMe().data;
  return (
    <ProfileLayout canEditName={me !== undefined}>
      {me ? (
        <>
          <RankSection me={me} />
          <StatsSection counts={me.counts} />
          <ContributionsSection me={me} />
        </>
      ) : (
        <GuestSection />
      )}
      <SectionBand />
      <SettingsSection me={me} />
      {me && <AccountSection email={me.email} />}
    </ProfileLayout>
  );
}
