import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {CountPill} from '@/components/CountPill';
import {SectionBand} from '@/components/SectionBand';
import {Text} from '@/components/Text';

import type {PostType} from '../hooks/usePostRows';

const HEADINGS = {
  note: {title: 'Notes', actionLabel: 'Add note', icon: Plus},
  story: {title: 'Stories', actionLabel: 'Post story', icon: Pencil},
};

interface PostListHeadingProps {
  type: PostType;
  count: number;
  onWrite: () => void;
}

export function PostListHeading({type, count, onWrite}: PostListHeadingProps) {
  const {title, actionLabel, icon} = HEADINGS[type];
  return (
    <>
      <SectionBand />
      <View className="flex-row flex-wrap items-center gap-x-2 px-5 pt-1.5">
        <Text role="heading" className="font-bold text-section">
          {title}
        </Text>
        {count > 0 && <CountPill count={count} />}
        <Button
          label={actionLabel}
          icon={icon}
          variant="link"
          className="ml-auto"
          onPress={onWrite}
        />
      </View>
    </>
  );
}
