import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type {Ref} from 'react';
import {TextInput, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {MAX_FONT_SCALE} from '@/components/Text';
import {useTheme} from '@/theme/useTheme';

import {useIsNarrow} from '../hooks/useIsNarrow';

const LABEL = 'Search restrooms by name';
const MAX_NAME_LENGTH = 80;

interface SearchFieldProps {
  ref: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ref, value, onChangeText}: SearchFieldProps) {
  const {colors} = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-1 flex-row items-center gap-2 rounded-control bg-surface-muted pl-3">
      <Icon source={Search} color="text-secondary" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={LABEL}
        placeholder={isNarrow ? 'Search by name' : LABEL}
        placeholderTextColor={colors['text-secondary']}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 p-0 font-regular text-[16px] text-text-primary"
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={20}
          color="text-secondary"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
