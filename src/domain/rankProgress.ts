import type {Me} from '@/api/generated';

/** Returns the share of the way from the current rank to the next, 0 to 100. */
export function getRankProgressPercent({
  points,
  rank,
  nextRank,
}: Pick<Me, 'points' | 'rank' | 'nextRank'>): number {
  if (nextRank === null) {
    return 100;
  }
  const rankSpan = nextRank.minPoints - rank.minPoints;
  return Math.floor((100 * (points - rank.minPoints)) / rankSpan);
}
