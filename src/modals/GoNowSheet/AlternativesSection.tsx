import {Fragment} from 'react';
import {View} from 'react-native';

import {Divider} from '@/components/Divider';
import {RestroomRow} from '@/components/RestroomRow';
import {SectionBand} from '@/components/SectionBand';
import {Text} from '@/components/Text';
import type {KnownRestroom} from '@/domain/KnownRestroom';

interface AlternativesSectionProps {
  restrooms: KnownRestroom[];
  onChoose: (restroom: KnownRestroom) => void;
}

export function AlternativesSection({
  restrooms,
  onChoose,
}: AlternativesSectionProps) {
  if (restrooms.length === 0) {
    return null;
  }
  return (
    <View className="pt-4">
      <SectionBand />
      <View className="px-5 pt-3">
        <Text
          role="heading"
          className="font-semibold text-label text-text-secondary">
          Also close
        </Text>
        {restrooms.map((restroom, index) => (
          <Fragment key={restroom.id}>
            {index > 0 && <Divider />}
            <RestroomRow
              isCompact
              restroom={restroom}
              accessibilityHint="Chooses this restroom instead"
              onPress={onChoose}
            />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
