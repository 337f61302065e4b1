import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import type {KnownRestroom} from '@/domain/KnownRestroom';
import {useKnownRestroom} from '@/hooks/useKnownRestroom';
import type {ScreenProps} from '@/navigation/routes';

/** A new object asks the camera to frame its subject again. */
export interface MapFocus {
  subject: 'user' | 'selection' | 'none';
}

const USER_FOCUS: MapFocus = {subject: 'user'};
// A constant, because a drag releases the focus on every frame.
const NO_FOCUS: MapFocus = {subject: 'none'};

interface MapFocusControl {
  focus: MapFocus;
  selectedRestroom: KnownRestroom | undefined;
  focusUser: () => void;
  releaseFocus: () => void;
  selectRestroom: (restroomId: string | undefined) => void;
}

/** Tracks what the camera follows. The route's parameter holds the selected pin. */
export function useMapFocus(): MapFocusControl {
  const navigation = useNavigation<ScreenProps<'Map'>['navigation']>();
  const {params} = useRoute<ScreenProps<'Map'>['route']>();
  const selectedRestroom = useKnownRestroom(params?.selectedRestroomId);
  const [focus, setFocus] = useState(USER_FOCUS);

  useEffect(() => {
    if (params?.selectedRestroomId !== undefined) {
      setFocus({subject: 'selection'});
    }
  }, [params]);

  function selectRestroom(selectedRestroomId: string | undefined): void {
    navigation.setParams({selectedRestroomId});
  }

  // The selected pin may have been deleted, or its creation refused.
  const isSelectionMissing = focus.subject === 'selection' && !selectedRestroom;

  return {
    focus: isSelectionMissing ? USER_FOCUS : focus,
    selectedRestroom,
    selectRestroom,
    focusUser: () => {
      selectRestroom(undefined);
      setFocus({subject: 'user'});
    },
    releaseFocus: () => setFocus(NO_FOCUS),
  };
}
