import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Coins from 'lucide-react-native/icons/coins';
import {useState} from 'react';
import {View} from 'react-native';

import type {IconSource} from '@/components/Icon';
import {ATTRIBUTE_VALUE_LABELS, type AttributeName} from '@/domain/attributes';
import {useIsNarrowLayout} from '@/hooks/useIsNarrowLayout';
import {useRequireContributor} from '@/hooks/useRequireContributor';

import type {SectionProps} from '../SectionProps';
import {AttributeTile} from '../components/AttributeTile';
import {AttributeReportSheet} from '../modals/AttributeReportSheet';

const TILES: {name: AttributeName; label: string; icon: IconSource}[] = [
  {name: 'wheelchair', label: 'Wheelchair', icon: Accessibility},
  {name: 'changingTable', label: 'Changing table', icon: Baby},
  {name: 'fee', label: 'Fee', icon: Coins},
];

export function AttributesSection({
  restroom,
  detail,
  viewer,
  isOwner,
}: SectionProps) {
  const isNarrow = useIsNarrowLayout();
  const requireContributor = useRequireContributor();
  const [askedName, setAskedName] = useState<AttributeName | null>(null);

  function getCaption(name: AttributeName): string | null {
    const ownAnswer = viewer.attributeReport[name];
    if (detail?.visitorReportedAttributes.includes(name)) {
      return 'Reported by visitors';
    }
    if (isOwner || restroom[name] !== 'unknown') {
      return null;
    }
    return ownAnswer
      ? `You said: ${ATTRIBUTE_VALUE_LABELS[ownAnswer]}`
      : 'Do you know?';
  }

  return (
    <View className={isNarrow ? 'gap-1.5' : 'flex-row gap-2'}>
      {TILES.map(({name, ...tile}) => {
        const caption = getCaption(name);
        return (
          <AttributeTile
            key={name}
            {...tile}
            value={restroom[name]}
            caption={caption}
            isFullWidth={isNarrow}
            onPress={
              caption === null || isOwner
                ? undefined
                : () => requireContributor(() => setAskedName(name))
            }
          />
        );
      })}
      <AttributeReportSheet
        restroomId={restroom.id}
        name={askedName}
        ownReport={viewer.attributeReport}
        onClose={() => setAskedName(null)}
      />
    </View>
  );
}
