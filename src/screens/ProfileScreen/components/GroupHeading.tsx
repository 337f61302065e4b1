import {Text} from '@/components/Text';

export function GroupHeading({title}: {title: string}) {
  return (
    <Text
      role="heading"
      className="px-5 pb-1 pt-4 font-semibold text-label text-text-secondary">
      {title}
    </Text>
  );
}
