import {View} from 'react-native';

import {Spinner} from '@/components/Spinner';
import {StateMessage} from '@/components/StateMessage';
import {useAnnouncement} from '@/hooks/useAnnouncement';

const TITLE = 'Finding restrooms on your route…';

export function UploadingSection({fileName}: {fileName: string}) {
  useAnnouncement(TITLE);
  return (
    <View className="flex-1 justify-center pb-20">
      <StateMessage
        illustration={<Spinner size="large" />}
        title={TITLE}
        description={fileName}
      />
    </View>
  );
}
