import {View} from 'react-native';

import FlushFinderBadge from '@/assets/ranks/ic_rank_flush_finder.svg';
import PorcelainLegendBadge from '@/assets/ranks/ic_rank_porcelain_legend.svg';
import PottyRookieBadge from '@/assets/ranks/ic_rank_potty_rookie.svg';
import StallScoutBadge from '@/assets/ranks/ic_rank_stall_scout.svg';
import ThroneTrackerBadge from '@/assets/ranks/ic_rank_throne_tracker.svg';

const BADGES_IN_RANK_ORDER = [
  PottyRookieBadge,
  StallScoutBadge,
  FlushFinderBadge,
  ThroneTrackerBadge,
  PorcelainLegendBadge,
];

export function RankBadge({rankId, size}: {rankId: number; size: number}) {
  const Artwork = BADGES_IN_RANK_ORDER[rankId - 1] ?? PorcelainLegendBadge;
  return (
    <View aria-hidden>
      <Artwork width={size} height={size} />
    </View>
  );
}
