import ExternalLink from 'lucide-react-native/icons/external-link';

import {MenuRow} from '@/components/MenuRow';
import {Text} from '@/components/Text';
import {DATA_SOURCES} from '@/domain/dataSources';
import {useOpenLink} from '@/hooks/useOpenLink';

const CREDITS = [
  {
    ...DATA_SOURCES.osm,
    credit: `Streets and restrooms: ${DATA_SOURCES.osm.credit}`,
  },
  {
    ...DATA_SOURCES.directory,
    credit: `Restroom listings: ${DATA_SOURCES.directory.credit}`,
  },
  {
    name: 'Natural Earth',
    credit: 'World map, in the public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'Pretendard',
    credit: 'Typeface, under the SIL Open Font License',
    url: 'https://github.com/orioncactus/pretendard',
  },
  {
    name: 'Lucide',
    credit: 'Icons, under the ISC License',
    url: 'https://lucide.dev/license',
  },
];

export function CreditsSection() {
  const openLink = useOpenLink();
  return (
    <>
      <Text role="heading" className="px-5 pb-2 pt-5 font-bold text-section">
        Data and credits
      </Text>
      {CREDITS.map(({name, credit, url}) => (
        <MenuRow
          key={name}
          icon={ExternalLink}
          label={name}
          description={credit}
          onPress={() => openLink(url)}
        />
      ))}
    </>
  );
}
