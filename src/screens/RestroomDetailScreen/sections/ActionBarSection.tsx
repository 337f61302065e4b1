import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import {useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useRequireContributor} from '@/hooks/useRequireContributor';
import {useStartDirections} from '@/hooks/useStartDirections';

import type {SectionProps} from '../SectionProps';
import {RateSheet} from '../modals/RateSheet';
import {VerifySheet} from '../modals/VerifySheet';

const MIN_WIDTH_FOR_ICONS = 375;

export function ActionBarSection({restroom, viewer, isOwner}: SectionProps) {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const startDirections = useStartDirections();
  const requireContributor = useRequireContributor();
  const [openSheet, setOpenSheet] = useState<'verify' | 'rate' | null>(null);
  const sheetProps = {restroom, viewer, onClose: () => setOpenSheet(null)};
  const secondaryProps = {
    variant: 'secondary',
    size: 'compact',
    isDisabled: isOwner,
    className: 'grow px-3',
  } as const;

  return (
    <BottomBar>
      {isOwner && (
        <Text className="text-center text-meta text-text-secondary">
          You can’t verify, rate or high-five your own pin.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Navigate"
          icon={Navigation}
          isIconFilled
          className="grow-[2]"
          onPress={() => startDirections(restroom)}
        />
        <Button
          {...secondaryProps}
          label="Verify"
          icon={hasIcons ? BadgeCheck : undefined}
          onPress={() => requireContributor(() => setOpenSheet('verify'))}
        />
        <Button
          {...secondaryProps}
          label="Rate"
          icon={hasIcons ? Star : undefined}
          isIconFilled={viewer.stars !== null}
          onPress={() => requireContributor(() => setOpenSheet('rate'))}
        />
      </View>
      {/* A guest who signs in may turn out to be the owner. */}
      <VerifySheet
        {...sheetProps}
        isVisible={openSheet === 'verify' && !isOwner}
      />
      <RateSheet {...sheetProps} isVisible={openSheet === 'rate' && !isOwner} />
    </BottomBar>
  );
}
