import {AppRegistry} from 'react-native';

import 'react-native-get-random-values';

import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';

import {name as appName} from './app.json';

import './global.css';

import {App} from './src/App';
import {createAppDependencies} from './src/createAppDependencies';
import {createNativeServices} from './src/services/native/createNativeServices';

const dependencies = createAppDependencies(createNativeServices());

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
