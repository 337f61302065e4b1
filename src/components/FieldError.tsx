import {useAnnouncement} from '@/hooks/useAnnouncement';

import {Text} from './Text';

export function FieldError({message}: {message: string}) {
  useAnnouncement(message);
  return (
    <Text role="alert" className="font-medium text-meta text-danger">
      {message}
    </Text>
  );
}
