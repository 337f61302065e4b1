import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/Button';
import {FocusedStatusBar} from '@/components/FocusedStatusBar';
import {Text} from '@/components/Text';
import {formatCount} from '@/domain/plural';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useMe} from '@/hooks/useMe';
import type {ScreenProps} from '@/navigation/routes';
import {ColorSchemeScope} from '@/theme/ColorSchemeScope';

import {BadgeSection} from './sections/BadgeSection';
import {RankPathSection} from './sections/RankPathSection';

export function PromotionScreen({navigation, route}: ScreenProps<'Promotion'>) {
  const {rank} = route.params;
  const me = useMe().data;
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const title = `You’re a ${rank.name}`;
  useAnnouncement(title);

  return (
    <ColorSchemeScope colorScheme="dark" className="flex-1">
      <FocusedStatusBar barStyle="light-content" />
      <View
        className="flex-1 bg-background"
        style={{paddingTop, paddingBottom}}>
        <ScrollView contentContainerClassName="grow justify-center gap-7 px-5 py-3">
          <View className="items-center gap-1.5">
            <BadgeSection rankId={rank.id} />
            <Text className="font-semibold text-primary">
              New rank · {formatCount(rank.minPoints, 'point')}
            </Text>
            <Text role="heading" className="text-center font-bold text-display">
              {title}
            </Text>
            <Text className="max-w-80 text-center text-text-secondary">
              Thanks, {me?.displayName}. Somebody made it in time because of
              you.
            </Text>
          </View>
          <RankPathSection currentRankId={rank.id} />
        </ScrollView>
        <View className="gap-3 px-5 pt-2">
          {me?.nextRank && me.rank.id === rank.id && (
            <Text className="text-center text-label text-text-secondary">
              {formatCount(me.nextRank.minPoints - me.points, 'point')} to{' '}
              {me.nextRank.name}
            </Text>
          )}
          <Button label="Keep going" onPress={() => navigation.goBack()} />
        </View>
      </View>
    </ColorSchemeScope>
  );
}
