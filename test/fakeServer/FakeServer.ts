import type {AxiosAdapter} from 'axios';

import type {ErrorCode, ServerMessage} from '@/api/generated';

import {FakeApiError} from './FakeApiError';
import {FakeDatabase} from './FakeDatabase';
import {FakeWebSocket} from './FakeWebSocket';
import {
  createAccountHandlers,
  createModerationHandlers,
} from './accountHandlers';
import type {FakeRequest, Handler, Handlers, OperationName} from './operations';
import {createRestroomHandlers} from './restroomHandlers';
import {
  createNetworkError,
  holdRequest,
  parseRequest,
  settleResponse,
} from './transport';

type OperationPattern = OperationName | '*';

interface FaultOptions {
  /** How many requests the fault affects; by default all, until `restore`. */
  times?: number;
}

type FaultEffect =
  | {kind: 'fail'; error: FakeApiError}
  | {kind: 'hang'; released: Promise<void>; release: () => void}
  | {kind: 'disconnect' | 'loseReply'};

type Fault = FaultEffect & {
  operation: OperationPattern;
  remainingCount: number;
};

/** The routes of openapi.json over in-memory records, with no business rules. */
export class FakeServer extends FakeDatabase {
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeWebSocket[] = [];
  readonly handlers: Handlers = {
    getHealth: () => ({status: 'ok'}),
    ...createRestroomHandlers(this),
    ...createAccountHandlers(this),
    ...createModerationHandlers(this),
  };
  private faults: Fault[] = [];
  private isReachable = true;

  readonly httpAdapter: AxiosAdapter = async config => {
    const {request, successStatus} = parseRequest(config);
    const fault = this.isReachable
      ? this.takeFault(request.operation)
      : undefined;
    if (!this.isReachable || fault?.kind === 'disconnect') {
      throw createNetworkError(config);
    }
    this.requests.push(request);
    if (fault?.kind === 'hang') {
      await holdRequest(config, fault.released);
    }
    const {status, body} =
      fault?.kind === 'fail'
        ? fault.error
        : await this.runHandler(request, successStatus);
    if (fault?.kind === 'loseReply') {
      throw createNetworkError(config);
    }
    return settleResponse(config, status, body);
  };

  readonly createWebSocket = (url: string): WebSocket => {
    const socket = new FakeWebSocket(url, this.isReachable);
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  };

  getRequests<Name extends OperationName>(operation: Name) {
    return this.requests.filter(
      request => request.operation === operation,
    ) as FakeRequest<Name>[];
  }

  /** Replaces a handler. `next` runs the previous one, to amend its response. */
  override<Name extends OperationName>(
    operation: Name,
    handler: (
      request: FakeRequest<Name>,
      next: () => ReturnType<Handler<Name>>,
    ) => ReturnType<Handler<Name>>,
  ): void {
    const previousHandler: Handler<Name> = this.handlers[operation];
    Object.assign(this.handlers, {
      [operation]: (request: FakeRequest<Name>) =>
        handler(request, () => previousHandler(request)),
    });
  }

  /** Answers with an error and changes nothing. */
  fail(
    operation: OperationPattern,
    {
      status = 500,
      code = 'internal_error',
      ...options
    }: FaultOptions & {status?: number; code?: ErrorCode} = {},
  ): void {
    this.addFault(
      operation,
      {kind: 'fail', error: new FakeApiError(status, code)},
      options,
    );
  }

  /** Holds requests until they time out, or until `restore` lets them through. */
  hang(operation: OperationPattern, options?: FaultOptions): void {
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    this.addFault(operation, {kind: 'hang', released, release}, options);
  }

  /** Applies the request, then reports a network error. */
  loseReply(operation: OperationPattern, options?: FaultOptions): void {
    this.addFault(operation, {kind: 'loseReply'}, options);
  }

  /** Reports a network error without receiving the request. */
  disconnect(operation: OperationPattern, options?: FaultOptions): void {
    this.addFault(operation, {kind: 'disconnect'}, options);
  }

  restore(): void {
    this.faults.forEach(fault => fault.kind === 'hang' && fault.release());
    this.faults = [];
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.sockets.forEach(socket => socket.close());
    }
  }

  emit(message: ServerMessage): void {
    this.sockets.forEach(socket => socket.receive(message));
  }

  private addFault(
    operation: OperationPattern,
    effect: FaultEffect,
    {times = Infinity}: FaultOptions = {},
  ) {
    this.faults.unshift({...effect, operation, remainingCount: times});
  }

  private takeFault(operation: OperationName) {
    const fault = this.faults.find(
      candidate =>
        candidate.remainingCount > 0 &&
        [operation, '*'].includes(candidate.operation),
    );
    if (fault !== undefined) {
      fault.remainingCount -= 1;
    }
    return fault;
  }

  private async runHandler(request: FakeRequest, successStatus: number) {
    const handler = this.handlers[request.operation] as (
      request: FakeRequest,
    ) => unknown;
    try {
      return {status: successStatus, body: await handler(request)};
    } catch (error) {
      if (error instanceof FakeApiError) {
        return error;
      }
      throw error;
    }
  }
}
