import {useAtomValue} from 'jotai';

import {deviceStateAtom, updateDeviceState} from '../deviceStore';
import {IS_PUSH_FAKE, sendFakePush} from '../services/fakePush';
import {PositionForm} from './PositionForm';
import {SelectField, SwitchField} from './fields';

const LOCATION_ACCESS_LABELS = {
  granted: 'Granted',
  approximate: 'Approximate',
  denied: 'Denied',
  servicesOff: 'Services off',
  pending: 'Waiting for a fix',
  unavailable: 'No signal',
};
const WATCH_STATUS_LABELS = {
  ready: 'Connected',
  appNotInstalled: 'App not installed',
  noWatch: 'None',
};

function sendSampleHighFive() {
  sendFakePush({
    id: crypto.randomUUID(),
    kind: 'highFiveReceived',
    title: 'You got a high-five',
    body: 'Sent from the preview panel.',
    restroomId: null,
    createdAt: new Date().toISOString(),
  });
}

function eraseAllData() {
  localStorage.clear();
  location.assign('/');
}

export function ControlPanel({onRestart}: {onRestart: () => void}) {
  const state = useAtomValue(deviceStateAtom);
  return (
    <aside className="panel" aria-label="Simulated phone">
      <header>
        <img src="/preview/icons/ic_app.svg" alt="" />
        <div>
          <h1>Loopin preview</h1>
          <p>Sign-in codes are printed in the terminal.</p>
        </div>
      </header>
      <section>
        <SelectField
          label="Location permission"
          value={state.locationAccess}
          optionLabels={LOCATION_ACCESS_LABELS}
          onChange={locationAccess => updateDeviceState({locationAccess})}
        />
        <PositionForm position={state.position} />
      </section>
      <section>
        <SwitchField
          label="Airplane mode"
          value={state.isAirplaneMode}
          onChange={isAirplaneMode => updateDeviceState({isAirplaneMode})}
        />
        <SwitchField
          label="Allow notifications"
          value={state.areNotificationsAllowed}
          onChange={areNotificationsAllowed =>
            updateDeviceState({areNotificationsAllowed})
          }
        />
        <SwitchField
          label="Maps app installed"
          value={state.hasMapsApp}
          onChange={hasMapsApp => updateDeviceState({hasMapsApp})}
        />
        <SwitchField
          label="Text at 200%"
          value={state.fontScale > 1}
          onChange={isLarge => {
            updateDeviceState({fontScale: isLarge ? 2 : 1});
            onRestart();
          }}
        />
        <SelectField
          label="Watch"
          value={state.watchStatus}
          optionLabels={WATCH_STATUS_LABELS}
          onChange={watchStatus => updateDeviceState({watchStatus})}
        />
      </section>
      <section>
        <h2>Last opened link</h2>
        <output aria-label="Last opened link">
          {state.lastOpenedLink ?? 'None yet'}
        </output>
      </section>
      <footer>
        <button onClick={onRestart}>Restart app</button>
        <button onClick={eraseAllData}>Erase phone</button>
        {IS_PUSH_FAKE && (
          <button onClick={sendSampleHighFive}>Send push</button>
        )}
      </footer>
    </aside>
  );
}
