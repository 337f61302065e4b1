import {useNavigation} from '@react-navigation/native';

import {useRequireContributor} from '@/hooks/useRequireContributor';

export interface MapActions {
  openRestroom: (restroom: {id: string}) => void;
  addRestroom: () => void;
  openTrack: () => void;
}

export function useMapActions(): MapActions {
  const navigation = useNavigation();
  const requireContributor = useRequireContributor();
  return {
    openRestroom: ({id}) =>
      navigation.navigate('RestroomDetail', {restroomId: id}),
    addRestroom: () =>
      requireContributor(() => navigation.navigate('RestroomForm')),
    openTrack: () => navigation.navigate('Track'),
  };
}
