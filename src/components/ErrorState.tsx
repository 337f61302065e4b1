import CloudOff from 'lucide-react-native/icons/cloud-off';

import {describeError} from '@/api/describeError';

import {StateMessage} from './StateMessage';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({title, error, onRetry}: ErrorStateProps) {
  return (
    <StateMessage
      icon={CloudOff}
      tone="neutral"
      title={title}
      description={describeError(error)}
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}
