import {View} from 'react-native';

import type {Restroom} from '@/api/generated';
import {PinArtwork} from '@/assets/pins/PinArtwork';
import {Button} from '@/components/Button';
import {RestroomBadges, listRestroomBadges} from '@/components/RestroomBadges';
import {Text} from '@/components/Text';
import {formatRestroomName} from '@/domain/restroomName';
import {formatLastVerified} from '@/domain/verification';
import {useNow} from '@/hooks/useNow';
import {useSession} from '@/hooks/useSession';
import {Sheet} from '@/modals/Sheet';
import {SheetHeader} from '@/modals/SheetHeader';

const TITLE = 'Is it already on the map?';

interface DuplicateSheetProps {
  duplicate: Restroom | null;
  onAddAnyway: () => void;
  onUseExisting: (existing: Restroom) => void;
  onClose: () => void;
}

export function DuplicateSheet({
  duplicate,
  onAddAnyway,
  onUseExisting,
  onClose,
}: DuplicateSheetProps) {
  const now = useNow();
  const {userId} = useSession();
  return (
    <Sheet isVisible={duplicate !== null} onClose={onClose} label={TITLE}>
      <SheetHeader
        title={TITLE}
        description="There’s a pin of the same type a few steps from yours."
        onClose={onClose}
      />
      {duplicate && (
        <View className="gap-2 px-5">
          <View className="mb-2 flex-row gap-2 rounded-tile border border-border p-3">
            <PinArtwork name={duplicate.type} />
            <View className="flex-1">
              <Text className="font-semibold">
                {formatRestroomName(duplicate)}
              </Text>
              <Text className="text-meta text-text-secondary">
                {formatLastVerified(duplicate, now)}
              </Text>
              <RestroomBadges
                badges={listRestroomBadges(duplicate, now)}
                className="mt-2"
              />
            </View>
          </View>
          <Button
            label={
              duplicate.createdBy === userId ? 'Open my pin' : 'Verify existing'
            }
            onPress={() => onUseExisting(duplicate)}
          />
          <Button
            label="Add anyway"
            variant="secondary"
            onPress={onAddAnyway}
          />
        </View>
      )}
    </Sheet>
  );
}
