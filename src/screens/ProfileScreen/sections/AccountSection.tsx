import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {MenuRow} from '@/components/MenuRow';
import {SectionBand} from '@/components/SectionBand';

import {GroupHeading} from '../components/GroupHeading';
import {DeleteAccountSheet} from '../modals/DeleteAccountSheet';
import {SignOutSheet} from '../modals/SignOutSheet';

export function AccountSection({email}: {email: string}) {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionBand />
      <GroupHeading title="Account" />
      <MenuRow
        icon={LogOut}
        label="Sign out"
        description={email}
        onPress={() => setOpenSheet('signOut')}
      />
      <MenuRow
        icon={Trash}
        label="Delete my account and data"
        isDestructive
        onPress={() => setOpenSheet('delete')}
      />
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
      />
    </>
  );
}
