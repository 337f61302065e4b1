import type {Restroom} from '@/api/generated';

export function formatRestroomName({
  name,
  type,
}: Pick<Restroom, 'name' | 'type'>): string {
  return name ?? (type === 'portable' ? 'Portable toilet' : 'Restroom');
}
