export function formatNumber(count: number): string {
  return count.toLocaleString('en-US');
}

/** For nouns whose plural adds an "s": "1 pin", "2 pins". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
