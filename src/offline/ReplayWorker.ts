import type {ApiClient} from '@/api/createApiClient';
import {describeError} from '@/api/describeError';
import {type ApiError, getHealth} from '@/api/generated';
import {classifyFailure, getApiError} from '@/api/requestFailure';
import type {Store} from '@/atoms/Store';
import {signedInUserIdAtom} from '@/atoms/sessionAtoms';

import type {PendingAction} from './PendingAction';
import {RetryTimer} from './RetryTimer';
import type {SubmitResult} from './SubmitResult';
import {pendingActionsAtom, queueStateAtom} from './actionAtoms';
import {
  enqueueAction,
  moveToFailed,
  removePendingAction,
  supersedeFailedAction,
} from './queueState';
import {type ActionResponse, sendAction} from './sendAction';

export const MAX_ATTEMPT_COUNT = 5;

/** Stands for a 4xx from a proxy, which has no `ApiError` body. */
const UNEXPLAINED_REFUSAL: ApiError = {
  code: 'internal_error',
  message: 'refused without an error body',
};

export interface ReplayListener {
  /** Called while `action` is still pending, so its record never disappears. */
  onSent(
    action: PendingAction,
    response: ActionResponse,
    isAwaited: boolean,
  ): void;
  onDropped(action: PendingAction): void;
  /** Called when nothing more can be sent for now. */
  onIdle(): void;
}

interface Waiter {
  resolve(result: SubmitResult): void;
  canRetry: boolean;
}

/** Sends the signed-in account's pending actions one at a time, oldest first. */
export class ReplayWorker {
  private readonly waiters = new Map<string, Waiter>();
  /** The action whose form is showing a server error and offers Retry. */
  private heldActionId: string | null = null;
  private readonly retryTimer = new RetryTimer(() =>
    this.replayPendingActions(),
  );
  private runPromise: Promise<void> | null = null;
  private isRunRequested = false;

  constructor(
    private readonly store: Store,
    private readonly client: ApiClient,
    private readonly listener: ReplayListener,
  ) {}

  setTimedRetriesEnabled(isEnabled: boolean): void {
    this.retryTimer.setEnabled(isEnabled);
  }

  awaitFirstAttempt(
    actionId: string,
    canRetry: boolean,
  ): Promise<SubmitResult> {
    return new Promise(resolve => {
      this.waiters.set(actionId, {resolve, canRetry});
      // A newer contribution must not wait behind a form that was left open.
      this.heldActionId = null;
      this.replayPendingActions();
    });
  }

  release(actionId: string): void {
    if (this.heldActionId === actionId) {
      this.heldActionId = null;
    }
    this.settleAsQueued(actionId);
    this.replayPendingActions();
  }

  /** Resolves when nothing more can be sent for now. */
  replayPendingActions(): Promise<void> {
    this.isRunRequested = true;
    // Deferred, so that `run` cannot finish before its promise is recorded.
    this.runPromise ??= Promise.resolve().then(() => this.run());
    return this.runPromise;
  }

  replayWithoutBackoff(): Promise<void> {
    this.retryTimer.reset();
    return this.replayPendingActions();
  }

  private async run(): Promise<void> {
    try {
      while (this.isRunRequested) {
        this.isRunRequested = false;
        const action = this.getNextAction();
        if (action !== undefined && (await this.attempt(action))) {
          this.isRunRequested = true;
        }
      }
    } finally {
      this.runPromise = null;
      this.settleAllAsQueued();
      this.listener.onIdle();
    }
  }

  private getNextAction(): PendingAction | undefined {
    const [action] = this.store.get(pendingActionsAtom);
    const isBlocked =
      action === undefined ||
      action.userId !== this.store.get(signedInUserIdAtom) ||
      action.id === this.heldActionId ||
      this.retryTimer.isDelaying(action.id);
    return isBlocked ? undefined : action;
  }

  /** Resolves to whether the next action can be tried at once. */
  private async attempt(action: PendingAction): Promise<boolean> {
    let response: ActionResponse;
    try {
      response = await sendAction(this.client, action);
    } catch (error) {
      return this.handleFailure(action, error);
    }
    this.retryTimer.reset();
    if (this.isPending(action)) {
      this.listener.onSent(action, response, this.waiters.has(action.id));
      this.store.set(queueStateAtom, state =>
        removePendingAction(supersedeFailedAction(state, action.id), action.id),
      );
      this.settle(action.id, {status: 'sent', recordId: action.id, response});
    }
    return true;
  }

  private async handleFailure(
    action: PendingAction,
    error: unknown,
  ): Promise<boolean> {
    if (!this.isPending(action)) {
      return true;
    }
    // An error of the app's own would recur, so it uses attempts too.
    const failure = classifyFailure(error) ?? 'serverError';
    if (failure === 'refused') {
      this.handleRefusal(action, getApiError(error) ?? UNEXPLAINED_REFUSAL);
      return true;
    }
    if (failure === 'serverError' && this.waiters.get(action.id)?.canRetry) {
      this.heldActionId = action.id;
      this.settle(action.id, {status: 'failed', message: describeError(error)});
      return false;
    }

    this.settleAllAsQueued();
    const isAttemptUsed =
      (failure === 'serverError' || failure === 'timeout') &&
      (await this.isServerHealthy());
    if (!this.isPending(action)) {
      return true;
    }
    if (!isAttemptUsed) {
      this.retryTimer.scheduleReplay();
      return false;
    }
    const attempts = action.attempts + 1;
    if (attempts >= MAX_ATTEMPT_COUNT) {
      this.drop({...action, attempts}, null);
      return true;
    }
    this.store.set(queueStateAtom, state =>
      enqueueAction(state, {...action, attempts}),
    );
    this.retryTimer.scheduleAttempt(action.id, attempts);
    return false;
  }

  private handleRefusal(action: PendingAction, error: ApiError): void {
    if (this.waiters.has(action.id)) {
      this.store.set(queueStateAtom, state =>
        removePendingAction(state, action.id),
      );
      const message = describeError(error);
      this.settle(action.id, {status: 'refused', error, message});
    } else {
      this.drop(action, error);
    }
  }

  private drop(action: PendingAction, refusal: ApiError | null): void {
    this.store.set(queueStateAtom, state =>
      moveToFailed(supersedeFailedAction(state, action.id), action, refusal),
    );
    this.listener.onDropped(action);
  }

  /** False once `action` has been edited, withdrawn or erased. */
  private isPending(action: PendingAction): boolean {
    return this.store.get(queueStateAtom).pending.includes(action);
  }

  private async isServerHealthy(): Promise<boolean> {
    const response = await getHealth({client: this.client, userId: null});
    return response.status === 200;
  }

  private settle(actionId: string, result: SubmitResult): void {
    this.waiters.get(actionId)?.resolve(result);
    this.waiters.delete(actionId);
  }

  private settleAsQueued(actionId: string): void {
    this.settle(actionId, {status: 'queued', recordId: actionId});
    this.store.set(queueStateAtom, state =>
      supersedeFailedAction(state, actionId),
    );
  }

  private settleAllAsQueued(): void {
    [...this.waiters.keys()].forEach(id => this.settleAsQueued(id));
  }
}
