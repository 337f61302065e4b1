import {type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {countCodePoints} from '@/domain/countCodePoints';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTheme} from '@/theme/useTheme';

import {FieldError} from './FieldError';
import {MAX_FONT_SCALE, Text} from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  errorMessage,
  characterLimit,
  className,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value.trim());
  return (
    <View className="gap-2">
      <Text aria-hidden className="font-semibold text-label">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors['text-secondary']}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={mergeClasses(
          // A line height misaligns single-line text on iOS, so only the size is set.
          'min-h-12 rounded-control border border-border-strong px-3.5 py-3 font-regular text-[16px] text-text-primary',
          inputProps.multiline && 'min-h-24',
          isFocused && 'border-primary',
          errorMessage && 'border-danger',
          className,
        )}
        {...inputProps}
      />
      {(errorMessage || hint || characterLimit !== undefined) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {errorMessage ? (
              <FieldError message={errorMessage} />
            ) : (
              <Text className="text-meta text-text-secondary">{hint}</Text>
            )}
          </View>
          {characterLimit !== undefined && (
            <Text
              aria-label={`${characterCount} of ${characterLimit} characters`}
              className={mergeClasses(
                'text-meta text-text-secondary',
                characterCount > characterLimit && 'font-semibold text-danger',
              )}>
              {characterCount}/{characterLimit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
