import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {openSheetCountAtom} from '@/atoms/openSheetCountAtom';
import {AboutScreen} from '@/screens/AboutScreen';
import {BlockedUsersScreen} from '@/screens/BlockedUsersScreen';
import {DisplayNameScreen} from '@/screens/DisplayNameScreen';
import {FailedActionsScreen} from '@/screens/FailedActionsScreen';
import {MapScreen} from '@/screens/MapScreen';
import {ModerationQueueScreen} from '@/screens/ModerationQueueScreen';
import {MyRestroomsScreen} from '@/screens/MyRestroomsScreen';
import {MyStoriesScreen} from '@/screens/MyStoriesScreen';
import {NoteFormScreen} from '@/screens/NoteFormScreen';
import {ProfileScreen} from '@/screens/ProfileScreen';
import {PromotionScreen} from '@/screens/PromotionScreen';
import {RestroomDetailScreen} from '@/screens/RestroomDetailScreen';
import {RestroomFormScreen} from '@/screens/RestroomFormScreen';
import {SignInScreen} from '@/screens/SignInScreen';
import {StoryFormScreen} from '@/screens/StoryFormScreen';
import {TrackScreen} from '@/screens/TrackScreen';
import {WatchesScreen} from '@/screens/WatchesScreen';

import type {RootStackParamList} from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

// iOS 26 swipes back from anywhere on a screen, which competes with panning a map.
const MAP_SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

export function RootNavigator() {
  const isSheetOpen = useAtomValue(openSheetCountAtom) > 0;
  return (
    <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
      <Stack.Navigator
        initialRouteName="Map"
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="FailedActions" component={FailedActionsScreen} />
        <Stack.Screen
          name="Track"
          component={TrackScreen}
          options={MAP_SCREEN_OPTIONS}
        />
        <Stack.Screen name="RestroomDetail" component={RestroomDetailScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="MyRestrooms" component={MyRestroomsScreen} />
        <Stack.Screen name="MyStories" component={MyStoriesScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="Watches" component={WatchesScreen} />
        <Stack.Screen
          name="ModerationQueue"
          component={ModerationQueueScreen}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
          <Stack.Screen
            name="RestroomForm"
            component={RestroomFormScreen}
            options={MAP_SCREEN_OPTIONS}
          />
          <Stack.Screen name="NoteForm" component={NoteFormScreen} />
          <Stack.Screen name="StoryForm" component={StoryFormScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="Promotion" component={PromotionScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </View>
  );
}
