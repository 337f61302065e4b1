import {Provider} from 'jotai';
import {useState} from 'react';
import {createRoot} from 'react-dom/client';

import {deviceStore} from '../deviceStore';
import {ControlPanel} from './ControlPanel';

function Workbench() {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <main className="workbench">
      {/* A frame gives the app a phone-sized window and contains its sheets. */}
      <iframe
        key={launchCount}
        className="phone"
        title="Loopin"
        src={launchCount === 0 ? location.pathname : '/'}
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
