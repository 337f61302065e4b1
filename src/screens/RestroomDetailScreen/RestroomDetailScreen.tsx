import {ErrorState} from '@/components/ErrorState';
import {RestroomRemovedMessage} from '@/components/RestroomRemovedMessage';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useRestroomDetail} from '@/hooks/useRestroomDetail';
import type {ScreenProps} from '@/navigation/routes';

import {DetailContent} from './components/DetailContent';
import {DetailSkeleton} from './components/DetailSkeleton';

export function RestroomDetailScreen({route}: ScreenProps<'RestroomDetail'>) {
  const state = useRestroomDetail(route.params.restroomId);
  const {restroom, isRemoved, error, refetch} = state;

  if (restroom && !isRemoved) {
    return <DetailContent key={restroom.id} {...state} restroom={restroom} />;
  }
  return (
    <ScreenLayout title="Restroom">
      {isRemoved && <RestroomRemovedMessage />}
      {!isRemoved && error && (
        <ErrorState
          title="We couldn’t load this restroom"
          error={error}
          onRetry={refetch}
        />
      )}
      {!isRemoved && !error && <DetailSkeleton />}
    </ScreenLayout>
  );
}
