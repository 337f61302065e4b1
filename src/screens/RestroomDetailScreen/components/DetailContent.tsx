import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {KnownRestroom} from '@/domain/KnownRestroom';
import {formatRestroomName} from '@/domain/restroomName';
import {useRequireContributor} from '@/hooks/useRequireContributor';
import type {RestroomDetailState} from '@/hooks/useRestroomDetail';
import {useSession} from '@/hooks/useSession';
import {DeleteSheet, type Deletion} from '@/modals/DeleteSheet';

import {usePostRows} from '../hooks/usePostRows';
import {FlagSheet, type FlagTarget} from '../modals/FlagSheet';
import {AccessNoteSection} from '../sections/AccessNoteSection';
import {ActionBarSection} from '../sections/ActionBarSection';
import {AttributesSection} from '../sections/AttributesSection';
import {ContributorSection} from '../sections/ContributorSection';
import {HoursSection} from '../sections/HoursSection';
import {MAP_SECTION_HEIGHT, MapSection} from '../sections/MapSection';
import {SourceSection} from '../sections/SourceSection';
import {SummarySection} from '../sections/SummarySection';
import {DetailAppBar} from './DetailAppBar';
import {PostListRow} from './PostListRow';

const APP_BAR_SCROLL_OFFSET = MAP_SECTION_HEIGHT - 52;

export function DetailContent({
  restroom,
  detail,
  viewer,
  error,
}: RestroomDetailState & {restroom: KnownRestroom}) {
  const insets = useSafeAreaInsets();
  const {userId} = useSession();
  const requireContributor = useRequireContributor();
  const rows = usePostRows(restroom.id, detail);
  const [isScrolled, setIsScrolled] = useState(false);
  const [flagTarget, setFlagTarget] = useState<FlagTarget | null>(null);
  const [deletion, setDeletion] = useState<Deletion | null>(null);

  const isOwner = userId !== null && restroom.createdBy === userId;
  const sectionProps = {restroom, detail, viewer, isOwner};
  const startFlag = (target: FlagTarget) =>
    requireContributor(() => setFlagTarget(target));
  const flagRestroom = isOwner
    ? undefined
    : () => startFlag({type: 'restroom', id: restroom.id});

  return (
    <View className="flex-1 bg-background" style={{paddingTop: insets.top}}>
      <View className="flex-1">
        <DetailAppBar
          title={formatRestroomName(restroom)}
          isScrolled={isScrolled}
          onFlag={flagRestroom}
        />
        <FlashList
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.kind}
          maintainVisibleContentPosition={{disabled: true}}
          onScroll={({nativeEvent}) =>
            setIsScrolled(nativeEvent.contentOffset.y > APP_BAR_SCROLL_OFFSET)
          }
          ListHeaderComponent={
            <>
              <MapSection restroom={restroom} />
              <View className="gap-4 p-5">
                <SummarySection {...sectionProps} hasError={error !== null} />
                <AttributesSection {...sectionProps} />
                <HoursSection restroom={restroom} />
                <AccessNoteSection accessNote={restroom.accessNote} />
              </View>
              <ContributorSection {...sectionProps} />
            </>
          }
          renderItem={({item}) => (
            <PostListRow
              row={item}
              restroomId={restroom.id}
              onFlag={startFlag}
              onDelete={setDeletion}
            />
          )}
          ListFooterComponent={
            <SourceSection {...sectionProps} onFlag={flagRestroom} />
          }
        />
      </View>
      <ActionBarSection {...sectionProps} />
      <FlagSheet
        restroomId={restroom.id}
        target={flagTarget}
        onClose={() => setFlagTarget(null)}
      />
      <DeleteSheet deletion={deletion} onClose={() => setDeletion(null)} />
    </View>
  );
}
