import type {ApiError, ErrorCode} from '@/api/generated';

/** Thrown by a handler to answer with an error response. */
export class FakeApiError extends Error {
  readonly status: number;
  readonly body: ApiError;

  constructor(status: number, code: ErrorCode, extra: Partial<ApiError> = {}) {
    super(code);
    this.status = status;
    this.body = {code, message: code, ...extra};
  }
}
