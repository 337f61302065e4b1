import type {KnownRestroom} from './KnownRestroom';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Matches every word of `searchText` in any order, ignoring case and accents. */
export function searchRestroomsByName(
  restrooms: KnownRestroom[],
  searchText: string,
): KnownRestroom[] {
  const words = normalizeText(searchText).trim().split(/\s+/);
  return restrooms.filter(({name}) => {
    if (name === null) {
      return false;
    }
    const normalizedName = normalizeText(name);
    return words.every(word => normalizedName.includes(word));
  });
}
