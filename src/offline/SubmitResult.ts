import type {ApiError} from '@/api/generated';

import type {ActionResponse} from './sendAction';

export const QUEUED_MESSAGE = 'Saved on this phone. We’ll send it when we can.';

/** The outcome of a contribution's first attempt. `message` is worded for users. */
export type SubmitResult =
  | {status: 'sent'; recordId: string; response: ActionResponse}
  /** It could not be sent now and will be replayed. */
  | {status: 'queued'; recordId: string}
  /** The server or the device's storage failed. Submitting again retries it. */
  | {status: 'failed'; message: string}
  /** It has left the queue and is not among the failed actions. */
  | {status: 'refused'; error: ApiError; message: string};
