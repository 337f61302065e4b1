import type {LinkingOptions} from '@react-navigation/native';

import type {RootStackParamList} from './routes';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['loopin://'],
  config: {
    initialRouteName: 'Map',
    screens: {
      Map: '',
      RestroomDetail: 'restrooms/:restroomId',
      Profile: 'profile',
    },
  },
};
