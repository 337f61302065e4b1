import {Provider, useAtomValue} from 'jotai';
import {useState} from 'react';
import {createRoot} from 'react-dom/client';

import {deviceStateAtom, deviceStore} from '../deviceStore';
import {ControlPanel} from './ControlPanel';

function Workbench() {
  const {appearance} = useAtomValue(deviceStateAtom);
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <main className="workbench">
      {/* A frame gives the app a phone-sized window and contains its sheets. */}
      <iframe
        key={launchCount}
        className="phone"
        title="Loopin"
        src={launchCount === 0 ? location.pathname : '/'}
        style={{
          colorScheme: appearance === 'system' ? 'light dark' : appearance,
        }}
      />
      <ControlPanel onRestart={() => setLaunchCount(count => count + 1)} />
    </main>
  );
}

createRoot(document.getElementById('root')!).render(
  <Provider store={deviceStore}>
    <Workbench />
  </Provider>,
);
