import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {openSheetCountAtom} from '@/atoms/openSheetCountAtom';
import {FailedActionsScreen} from '@/screens/FailedActionsScreen';
import {MapScreen} from '@/screens/MapScreen';
import {TrackScreen} from '@/screens/TrackScreen';

import type {RootStackParamList} from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isSheetOpen = useAtomValue(openSheetCountAtom) > 0;
  return (
    <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
      <Stack.Navigator
        initialRouteName="Map"
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="FailedActions" component={FailedActionsScreen} />
        <Stack.Screen name="Track" component={TrackScreen} />
        <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}></Stack.Group>
      </Stack.Navigator>
    </View>
  );
}
