import {useMutation} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';

import {describeError} from '@/api/describeError';
import {searchTrack} from '@/api/generated';
import {getApiError, isConnectionFailure} from '@/api/requestFailure';
import {useApiClient} from '@/hooks/useApiClient';
import {useToast} from '@/hooks/useToast';
import {savedTrackAtom} from '@/offline/restroomCache';
import type {PickedDocument} from '@/services/DocumentPickerService';
import {useServices} from '@/services/ServicesContext';

const DEFAULT_CORRIDOR_METERS = 250;
export const WIDE_CORRIDOR_METERS = 1000;

const MAX_FILE_MEGABYTES = 20;
/** Uploading and parsing a file near the size limit outlasts the default timeout. */
const UPLOAD_TIMEOUT_MS = 60_000;

class FileTooLargeError extends Error {}

interface TrackUpload {
  file: PickedDocument;
  corridorMeters: number;
}

export interface TrackImportFailure {
  /** Any cause but `file` is worth a retry with the same file. */
  cause: 'file' | 'connection' | 'server';
  message: string;
}

export interface TrackImport {
  uploadingFileName: string | null;
  failure: TrackImportFailure | null;
  pickFile: () => Promise<void>;
  retry: () => void;
  dismissFailure: () => void;
  /** Null once the corridor is wide, or the file is no longer at hand. */
  widenCorridor: (() => void) | null;
}

function describeFailure(error: Error): TrackImportFailure {
  const code = getApiError(error)?.code;
  if (error instanceof FileTooLargeError || code === 'payload_too_large') {
    return {
      cause: 'file',
      message: `This file is over ${MAX_FILE_MEGABYTES} MB. Export the route on its own, or in shorter stages.`,
    };
  }
  const message = describeError(error);
  if (code?.startsWith('track_') || code === 'validation_failed') {
    return {cause: 'file', message};
  }
  return {cause: isConnectionFailure(error) ? 'connection' : 'server', message};
}

/** A failed import leaves the saved track as it was. */
export function useTrackImport(): TrackImport {
  const {documentPicker} = useServices();
  const client = useApiClient();
  const setSavedTrack = useSetAtom(savedTrackAtom);
  const showToast = useToast();

  async function uploadTrack({
    file,
    corridorMeters,
  }: TrackUpload): Promise<void> {
    if ((file.sizeBytes ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
      throw new FileTooLargeError(
        `file must be at most ${MAX_FILE_MEGABYTES} MB, got ${file.sizeBytes} bytes`,
      );
    }
    const formData = new FormData();
    formData.append('gpxFile', file.formDataPart);
    formData.append('corridorMeters', String(corridorMeters));

    const fetchedAt = Date.now();
    const {data} = await searchTrack({
      client,
      body: {gpxFile: file.formDataPart, corridorMeters},
      // The generated serializer turns a phone's file part into JSON, as it is not a `Blob`.
      bodySerializer: () => formData,
      timeout: UPLOAD_TIMEOUT_MS,
      throwOnError: true,
    });
    setSavedTrack({...data, corridorMeters, fetchedAt});
  }

  const {mutate, reset, variables, isPending, error} = useMutation({
    mutationFn: uploadTrack,
  });

  async function pickFile(): Promise<void> {
    try {
      const file = await documentPicker.pickDocument();
      if (file !== null) {
        mutate({file, corridorMeters: DEFAULT_CORRIDOR_METERS});
      }
    } catch {
      showToast('We couldn’t open that file. Try another.', 'error');
    }
  }

  return {
    uploadingFileName: isPending ? variables.file.name : null,
    failure: error && describeFailure(error),
    pickFile,
    retry: () => variables && mutate(variables),
    dismissFailure: reset,
    widenCorridor:
      variables?.corridorMeters === DEFAULT_CORRIDOR_METERS
        ? () => mutate({...variables, corridorMeters: WIDE_CORRIDOR_METERS})
        : null,
  };
}
