import {AppProviders, type AppProvidersProps} from './AppProviders';
import {BackgroundSync} from './background/BackgroundSync';
import {LocationTracker} from './background/LocationTracker';
import {WatchUnitsSync} from './background/WatchUnitsSync';
import {SignInPromptSheet} from './modals/SignInPromptSheet';
import {RootNavigator} from './navigation/RootNavigator';

export function App(props: Omit<AppProvidersProps, 'children'>) {
  return (
    <AppProviders {...props}>
      <RootNavigator />
      <SignInPromptSheet />
      <BackgroundSync />
      <LocationTracker />
      <WatchUnitsSync />
    </AppProviders>
  );
}
