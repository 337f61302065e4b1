import {createRoot} from 'react-dom/client';
import {AccessibilityInfo} from 'react-native';

import {App} from '@/App';
import {createAppDependencies} from '@/createAppDependencies';

import {getDeviceState} from './deviceStore';
import {createPreviewServices} from './services/createPreviewServices';
import {PhoneShell} from './system/PhoneShell';
import {applyFontScale} from './system/applyFontScale';

// A reload stands for a restart, which opens the first screen. Any other visit
// to a path, such as /profile, stands for the loopin:// link with that path.
const [navigation] = performance.getEntriesByType('navigation');
if ((navigation as PerformanceNavigationTiming).type === 'reload') {
  history.replaceState(null, '', '/');
}

// react-native-web lacks this method.
AccessibilityInfo.sendAccessibilityEvent = () => {};

applyFontScale(getDeviceState().fontScale);

createRoot(document.getElementById('root')!).render(
  <PhoneShell>
    <App dependencies={createAppDependencies(createPreviewServices())} />
  </PhoneShell>,
);
