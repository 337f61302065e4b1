import {type LayoutChangeEvent, View} from 'react-native';

import {formatRestroomName} from '@/domain/restroomName';

import {Sheet} from '../Sheet';
import {
  GoNowConfirmation,
  type GoNowConfirmationProps,
} from './GoNowConfirmation';

interface GoNowSheetProps {
  /** Null hides the sheet. */
  confirmation: Omit<GoNowConfirmationProps, 'onClose'> | null;
  onContentLayout: (event: LayoutChangeEvent) => void;
  onClose: () => void;
}

export function GoNowSheet({
  confirmation,
  onContentLayout,
  onClose,
}: GoNowSheetProps) {
  return (
    <Sheet
      isVisible={confirmation !== null}
      hasScrim={false}
      label={
        confirmation
          ? `Go to ${formatRestroomName(confirmation.destination)}`
          : 'Go Now'
      }
      onClose={onClose}>
      {confirmation && (
        <View onLayout={onContentLayout}>
          <GoNowConfirmation {...confirmation} onClose={onClose} />
        </View>
      )}
    </Sheet>
  );
}
