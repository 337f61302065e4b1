import {useIsFocused} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {type RefObject, useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';

import {mapViewModeAtom} from '@/atoms/mapViewModeAtom';
import {useBackButton} from '@/hooks/useBackButton';

export interface ListView {
  /** Search results cover the map, whichever mode the user chose. */
  content: 'map' | 'list' | 'search';
  searchText: string;
  searchFieldRef: RefObject<TextInput | null>;
  setSearchText: (text: string) => void;
  endSearch: () => void;
  toggleList: () => void;
}

export function useListView(): ListView {
  const [viewMode, setViewMode] = useAtom(mapViewModeAtom);
  const [searchText, setSearchText] = useState('');
  const searchFieldRef = useRef<TextInput>(null);
  const content = searchText.trim() === '' ? viewMode : 'search';

  function endSearch(): void {
    setSearchText('');
    Keyboard.dismiss();
  }

  useBackButton(useIsFocused() && content === 'search', endSearch);

  return {
    content,
    searchText,
    searchFieldRef,
    setSearchText,
    endSearch,
    toggleList: () => {
      endSearch();
      setViewMode(content === 'map' ? 'list' : 'map');
    },
  };
}
