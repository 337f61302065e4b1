import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';

import {Sheet, type SheetControlProps} from './Sheet';
import {SheetHeader} from './SheetHeader';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  onClose,
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isLoading,
  errorMessage,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} label={title}>
      <SheetHeader title={title} description={description} onClose={onClose} />
      <View className="gap-2 px-5">
        {children}
        {errorMessage && (
          <Notice isAlert tone="danger" message={errorMessage} />
        )}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
          className="mt-2"
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
