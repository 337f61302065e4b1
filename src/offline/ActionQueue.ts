import {v4 as generateUuid} from 'uuid';

import {describeError} from '@/api/describeError';
import type {Store} from '@/atoms/Store';
import {sessionAtom} from '@/atoms/sessionAtoms';

import {
  type Contribution,
  type PendingAction,
  getReversal,
} from './PendingAction';
import type {ReplayWorker} from './ReplayWorker';
import type {SubmitResult} from './SubmitResult';
import {queueStateAtom} from './actionAtoms';
import {
  type QueueState,
  enqueueAction,
  findFailedAction,
  removeFailedAction,
  removePendingAction,
  removeUserActions,
  requeueDependents,
  supersedeFailedAction,
} from './queueState';

/** What the user can do with actions. `ReplayWorker` sends them. */
export class ActionQueue {
  constructor(
    private readonly store: Store,
    private readonly worker: ReplayWorker,
  ) {}

  createAction(contribution: Contribution, id = generateUuid()): PendingAction {
    const session = this.store.get(sessionAtom);
    if (session === null) {
      throw new Error(`${contribution.kind} requires a session`);
    }
    const createdAt = new Date().toISOString();
    return {
      ...contribution,
      id,
      userId: session.userId,
      createdAt,
      attempts: 0,
    };
  }

  /**
   * Stores `action`, then awaits its first attempt. If the caller `canRetry`, a
   * server error gives `failed`: the action stays stored, but is not replayed
   * until it is submitted again or released.
   */
  async submit(
    action: PendingAction,
    {canRetry}: {canRetry: boolean},
  ): Promise<SubmitResult> {
    try {
      this.store.set(queueStateAtom, state => enqueueAction(state, action));
    } catch (error) {
      return {status: 'failed', message: describeError(error)};
    }
    return this.worker.awaitFirstAttempt(action.id, canRetry);
  }

  /** Leaves a submitted action to be replayed in the background. */
  release(actionId: string): void {
    this.worker.release(actionId);
  }

  /**
   * Withdraws an action whose submission failed. The server may have committed
   * before it failed, so a record that the action creates is deleted.
   */
  withdraw(action: PendingAction): void {
    this.store.set(queueStateAtom, state => {
      const nextState = removePendingAction(state, action.id);
      const reversal = getReversal(action);
      // Abandoning the edit of a failed action keeps that action as it was.
      return reversal === null || findFailedAction(state, action.id)
        ? nextState
        : enqueueAction(nextState, {
            ...action,
            ...reversal,
            id: generateUuid(),
            isReversal: true,
          });
    });
    this.worker.release(action.id);
  }

  /** Queues a failed action again, as it was or as `replacement`. */
  resendFailedAction(actionId: string, replacement?: Contribution): void {
    this.updateAndReplay(state => {
      const failedAction = findFailedAction(state, actionId);
      if (failedAction === undefined) {
        return state;
      }
      const action = {...failedAction.action, ...replacement, attempts: 0};
      return supersedeFailedAction(
        enqueueAction(state, action as PendingAction),
        actionId,
      );
    });
  }

  /** Gives up a failed pin and sends the actions on it to `restroomId` instead. */
  mergeFailedRestroom(actionId: string, restroomId: string): void {
    this.updateAndReplay(state =>
      requeueDependents(state, actionId, restroomId),
    );
  }

  discardFailedAction(actionId: string): void {
    this.store.set(queueStateAtom, state =>
      removeFailedAction(state, actionId),
    );
  }

  eraseUserActions(userId: string): void {
    this.store.set(queueStateAtom, state => removeUserActions(state, userId));
  }

  private updateAndReplay(update: (state: QueueState) => QueueState): void {
    this.store.set(queueStateAtom, update);
    this.worker.replayPendingActions();
  }
}
