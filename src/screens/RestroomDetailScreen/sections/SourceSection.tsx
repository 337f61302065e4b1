import dayjs from 'dayjs';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {DATA_SOURCES} from '@/domain/dataSources';
import {useOpenLink} from '@/hooks/useOpenLink';

import type {SectionProps} from '../SectionProps';

const DATE_FORMAT = 'MMMM D, YYYY';

export function SourceSection({
  restroom,
  detail,
  onFlag,
}: SectionProps & {onFlag?: () => void}) {
  const openLink = useOpenLink();
  const source =
    restroom.source === 'community' ? null : DATA_SOURCES[restroom.source];
  const lines = [
    source
      ? `Restroom data: ${source.credit}.`
      : `Added by the Loopin community on ${dayjs(restroom.createdAt).format(DATE_FORMAT)}.`,
    detail?.sourceCheckedOn &&
      `Checked by a mapper on ${dayjs(detail.sourceCheckedOn).format(DATE_FORMAT)}.`,
    restroom.source !== 'osm' && `Map data: ${DATA_SOURCES.osm.credit}.`,
  ];

  return (
    <View className="items-start bg-surface-muted px-5 pb-3 pt-4">
      <View className="flex-row items-center gap-2 pb-1">
        <Icon source={Info} size={16} />
        <Text role="heading" className="font-semibold text-label">
          Source
        </Text>
      </View>
      <Text className="text-meta text-text-secondary">
        {lines.filter(Boolean).join('\n')}
      </Text>
      {source && (
        <Button
          label={`About ${source.name}`}
          variant="link"
          icon={ExternalLink}
          onPress={() => openLink(source.url)}
        />
      )}
      {onFlag && (
        <Button
          label="Flag wrong information"
          variant="link"
          icon={Flag}
          onPress={onFlag}
        />
      )}
    </View>
  );
}
