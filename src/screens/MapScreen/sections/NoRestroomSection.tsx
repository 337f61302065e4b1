import {ScrollView, View, useWindowDimensions} from 'react-native';

import {Divider} from '@/components/Divider';
import {RestroomRow} from '@/components/RestroomRow';
import {Text} from '@/components/Text';

import {NoRestroomMessage} from '../components/NoRestroomMessage';
import type {NoRestroomState} from '../hooks/useGoNowState';
import type {MapActions} from '../hooks/useMapActions';
import type {RestroomFetching} from '../hooks/useRestroomFetching';

const MIN_TALL_HEIGHT = 760;
const MAX_HEIGHT_FRACTION = 0.42;

interface NoRestroomSectionProps {
  state: NoRestroomState;
  fetching: RestroomFetching;
  actions: MapActions;
}

export function NoRestroomSection({
  state,
  fetching,
  actions,
}: NoRestroomSectionProps) {
  const {height, fontScale} = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_HEIGHT;
  const [suggestionTitle, suggestion] =
    state.kind === 'allUnavailable'
      ? ['Opens first', state.firstToOpen]
      : ['Nearest known', state.nearestKnown];

  return (
    <ScrollView style={{maxHeight: height * MAX_HEIGHT_FRACTION}}>
      <NoRestroomMessage
        state={state}
        fetching={fetching}
        hasArtwork={!suggestion && isTall}
        hasDescription={!suggestion || isTall}
        onAddRestroom={actions.addRestroom}
        className="gap-3 pb-4 pt-5"
      />
      {suggestion && (
        <View className="px-5 pb-1">
          <Divider />
          <Text
            role="heading"
            className="pt-3 font-semibold text-label text-text-secondary">
            {suggestionTitle}
          </Text>
          <RestroomRow
            isCompact
            restroom={suggestion.restroom}
            onPress={actions.openRestroom}
          />
        </View>
      )}
    </ScrollView>
  );
}
