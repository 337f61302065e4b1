import {RestroomPlaceholder} from '@/components/RestroomPlaceholder';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useRestroomDetail} from '@/hooks/useRestroomDetail';
import type {ScreenProps} from '@/navigation/routes';

import {DetailContent} from './components/DetailContent';
import {DetailSkeleton} from './components/DetailSkeleton';

export function RestroomDetailScreen({route}: ScreenProps<'RestroomDetail'>) {
  const state = useRestroomDetail(route.params.restroomId);
  const {restroom, isRemoved} = state;

  if (restroom && !isRemoved) {
    return <DetailContent key={restroom.id} {...state} restroom={restroom} />;
  }
  return (
    <ScreenLayout title="Restroom">
      <RestroomPlaceholder state={state} skeleton={<DetailSkeleton />} />
    </ScreenLayout>
  );
}
