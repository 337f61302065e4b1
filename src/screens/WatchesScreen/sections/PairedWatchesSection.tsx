import WatchIcon from 'lucide-react-native/icons/watch';
import {useState} from 'react';

import {describeError} from '@/api/describeError';
import type {Watch} from '@/api/generated';
import {ActionRow} from '@/components/ActionRow';
import {ErrorState} from '@/components/ErrorState';
import {Icon} from '@/components/Icon';
import {SkeletonList} from '@/components/SkeletonList';
import {Text} from '@/components/Text';
import {formatRelativeTime} from '@/domain/relativeTime';
import {useNow} from '@/hooks/useNow';
import {useUnpairWatch} from '@/hooks/useUnpairWatch';
import {useWatches} from '@/hooks/useWatches';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

const PLATFORM_NAMES = {watchos: 'watchOS', wearos: 'Wear OS'};

export function PairedWatchesSection() {
  const now = useNow();
  const {data: watches, error, isLoading, refetch} = useWatches();
  const unpair = useUnpairWatch();
  const [selectedWatch, setSelectedWatch] = useState<Watch | null>(null);

  function closeSheet() {
    unpair.reset();
    setSelectedWatch(null);
  }

  return (
    <>
      <Text role="heading" className="px-5 pb-1 pt-5 font-bold text-section">
        Paired watches
      </Text>
      {isLoading && <SkeletonList rowCount={1} />}
      {error && !watches && (
        <ErrorState
          title="We couldn’t load your watches"
          error={error}
          onRetry={refetch}
        />
      )}
      {watches?.length === 0 && (
        <Text className="px-5 text-prose text-text-secondary">None yet.</Text>
      )}
      {watches?.map(watch => (
        <ActionRow
          key={watch.id}
          artwork={<Icon source={WatchIcon} size={28} />}
          title={watch.name}
          description={`${PLATFORM_NAMES[watch.platform]} · Paired ${formatRelativeTime(watch.pairedAt, now)}`}
          actionLabel="Unpair"
          onAction={() => setSelectedWatch(watch)}
        />
      ))}
      <ConfirmSheet
        isVisible={selectedWatch !== null}
        title={`Unpair ${selectedWatch?.name}?`}
        description="It will still find restrooms, but can’t send pins until you pair it again."
        confirmLabel="Unpair"
        isDestructive
        isLoading={unpair.isPending}
        errorMessage={unpair.error ? describeError(unpair.error) : undefined}
        onClose={closeSheet}
        onConfirm={() =>
          selectedWatch &&
          unpair.mutate(selectedWatch.id, {onSuccess: closeSheet})
        }
      />
    </>
  );
}
