import {atom, useAtom} from 'jotai';

import type {PickedDocument} from '@/services/DocumentPickerService';

import {deviceStore} from '../deviceStore';

const SAMPLE_FILE_NAME = 'helsinki-run.gpx';

const requestAtom = atom<{resolve(picked: PickedDocument | null): void} | null>(
  null,
);

export function pickDocument(): Promise<PickedDocument | null> {
  return new Promise(resolve => deviceStore.set(requestAtom, {resolve}));
}

async function fetchSampleFile(): Promise<File> {
  const response = await fetch(`/preview/${SAMPLE_FILE_NAME}`);
  return new File([await response.blob()], SAMPLE_FILE_NAME);
}

export function DocumentPickerDialog() {
  const [request, setRequest] = useAtom(requestAtom, {store: deviceStore});
  if (request === null) {
    return null;
  }

  function finishWith(file?: File) {
    setRequest(null);
    request?.resolve(
      file ? {name: file.name, sizeBytes: file.size, formDataPart: file} : null,
    );
  }

  return (
    <div className="system-dialog" role="dialog" aria-label="Files">
      <div>
        <h2>Files</h2>
        <button onClick={async () => finishWith(await fetchSampleFile())}>
          Sample run in Helsinki
        </button>
        <label>
          Choose a file…
          <input
            type="file"
            onChange={event => finishWith(event.target.files?.[0])}
          />
        </label>
      </div>
      <div>
        <button onClick={() => finishWith()}>Cancel</button>
      </div>
    </div>
  );
}
