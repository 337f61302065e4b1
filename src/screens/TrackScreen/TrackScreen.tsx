import {useAtomValue} from 'jotai';

import {Button} from '@/components/Button';
import {ScreenLayout} from '@/components/ScreenLayout';
import {savedTrackAtom} from '@/offline/restroomCache';

import {useTrackImport} from './hooks/useTrackImport';
import {ImportFailureSection} from './sections/ImportFailureSection';
import {SavedTrackSection} from './sections/SavedTrackSection';
import {TrackIntroSection} from './sections/TrackIntroSection';
import {UploadingSection} from './sections/UploadingSection';

const TITLE = 'Along my route';

export function TrackScreen() {
  const track = useAtomValue(savedTrackAtom);
  const trackImport = useTrackImport();
  const {uploadingFileName, failure, pickFile} = trackImport;

  if (uploadingFileName !== null) {
    return (
      <ScreenLayout title={TITLE}>
        <UploadingSection fileName={uploadingFileName} />
      </ScreenLayout>
    );
  }
  if (failure !== null) {
    return (
      <ScreenLayout title={TITLE}>
        <ImportFailureSection
          failure={failure}
          hasSavedTrack={track !== null}
          trackImport={trackImport}
        />
      </ScreenLayout>
    );
  }
  if (track === null) {
    return (
      <ScreenLayout title={TITLE}>
        <TrackIntroSection onPickFile={pickFile} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={TITLE}
      trailing={
        <Button
          label="Change"
          accessibilityLabel="Change route"
          variant="link"
          onPress={pickFile}
        />
      }>
      <SavedTrackSection track={track} trackImport={trackImport} />
    </ScreenLayout>
  );
}
