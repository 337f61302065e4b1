import {AppProviders, type AppProvidersProps} from './AppProviders';
import {BackgroundSync} from './background/BackgroundSync';
import {LocationTracker} from './background/LocationTracker';
import {SignInPromptSheet} from './modals/SignInPromptSheet';
import {RootNavigator} from './navigation/RootNavigator';

export function App(props: Omit<AppProvidersProps, 'children'>) {
  return (
    <AppProviders {...props}>
      <RootNavigator />
      <SignInPromptSheet />
      <BackgroundSync />
      <LocationTracker />
    </AppProviders>
  );
}
