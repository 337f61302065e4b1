import type {FormEvent} from 'react';

import type {Coordinates} from '@/services/LocationService';

import {DEFAULT_DEVICE_STATE} from '../deviceState';
import {updateDeviceState} from '../deviceStore';

const PRESET_POSITIONS: Record<string, Coordinates> = {
  'City centre': DEFAULT_DEVICE_STATE.position,
  'Off the street map': {lat: 60.19, lng: 24.975},
  'No restrooms': {lat: 61.5, lng: 25.5},
};

function submitPosition(event: FormEvent<HTMLFormElement>) {
  event.preventDefault();
  const values = new FormData(event.currentTarget);
  updateDeviceState({
    position: {lat: Number(values.get('lat')), lng: Number(values.get('lng'))},
  });
}

export function PositionForm({position}: {position: Coordinates}) {
  const {lat, lng} = position;
  return (
    <>
      <form
        key={`${lat},${lng}`}
        className="position"
        onSubmit={submitPosition}>
        <label>
          Latitude
          <input
            name="lat"
            type="number"
            step="any"
            min={-90}
            max={90}
            required
            defaultValue={lat}
          />
        </label>
        <label>
          Longitude
          <input
            name="lng"
            type="number"
            step="any"
            min={-180}
            max={180}
            required
            defaultValue={lng}
          />
        </label>
        <button>Move</button>
      </form>
      <div className="presets">
        {Object.entries(PRESET_POSITIONS).map(([name, preset]) => (
          <button
            key={name}
            aria-pressed={preset.lat === lat && preset.lng === lng}
            onClick={() => updateDeviceState({position: preset})}>
            {name}
          </button>
        ))}
      </div>
    </>
  );
}
