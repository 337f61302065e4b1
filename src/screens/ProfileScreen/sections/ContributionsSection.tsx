import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {View} from 'react-native';

import type {Me} from '@/api/generated';
import {MenuRow} from '@/components/MenuRow';
import {useModerationQueue} from '@/hooks/useModerationQueue';

import {NotSentRow} from '../components/NotSentRow';

export function ContributionsSection({me}: {me: Me}) {
  const navigation = useNavigation();
  const {totalCount: flaggedCount} = useModerationQueue('open');
  return (
    <View className="py-1.5">
      <NotSentRow />
      <MenuRow
        icon={MapPin}
        label="My pins"
        count={me.counts.restrooms}
        hasChevron
        onPress={() => navigation.navigate('MyRestrooms')}
      />
      <MenuRow
        icon={BookOpen}
        label="My stories"
        count={me.counts.stories}
        hasChevron
        onPress={() => navigation.navigate('MyStories')}
      />
      {me.isModerator && (
        <MenuRow
          icon={ShieldCheck}
          label="Moderation queue"
          count={flaggedCount}
          hasChevron
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
    </View>
  );
}
