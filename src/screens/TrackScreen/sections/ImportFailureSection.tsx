import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import {ScrollView} from 'react-native';

import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import type {TrackImport, TrackImportFailure} from '../hooks/useTrackImport';

const PRESENTATIONS = {
  file: {icon: FileX, tone: 'danger', title: 'We can’t use this file'},
  connection: {icon: CloudOff, tone: 'neutral', title: 'No connection'},
  server: {
    icon: CircleAlert,
    tone: 'warning',
    title: 'We couldn’t check your route',
  },
} as const;

interface ImportFailureSectionProps {
  failure: TrackImportFailure;
  hasSavedTrack: boolean;
  trackImport: TrackImport;
}

export function ImportFailureSection({
  failure: {cause, message},
  hasSavedTrack,
  trackImport: {pickFile, retry, dismissFailure},
}: ImportFailureSectionProps) {
  useAnnouncement(`${PRESENTATIONS[cause].title}. ${message}`);
  return (
    <>
      <ScrollView contentContainerClassName="grow justify-center">
        <StateMessage {...PRESENTATIONS[cause]} description={message} />
      </ScrollView>
      <BottomBar>
        {cause === 'file' ? (
          <Button label="Choose another file" onPress={pickFile} />
        ) : (
          <Button label="Try again" onPress={retry} />
        )}
        <Button
          label={hasSavedTrack ? 'Keep my saved route' : 'Cancel'}
          variant="secondary"
          onPress={dismissFailure}
        />
      </BottomBar>
    </>
  );
}
