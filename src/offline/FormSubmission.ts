import type {ActionQueue} from './ActionQueue';
import type {Contribution, PendingAction} from './PendingAction';
import type {SubmitResult} from './SubmitResult';

/** The server applies a repeated id as an update, except that a verification is immutable. */
function canAmend(action: PendingAction, contribution: Contribution): boolean {
  return action.kind === 'verifyRestroom' &&
    contribution.kind === 'verifyRestroom'
    ? action.payload.outcome === contribution.payload.outcome
    : action.kind === contribution.kind;
}

/** Keeps one action id across a form's retries, so that they cannot create a second record. */
export class FormSubmission {
  /** The last action that the server may have committed before it failed. */
  private uncertainAction: PendingAction | null = null;
  private resultPromise: Promise<SubmitResult> | null = null;

  constructor(
    private readonly queue: ActionQueue,
    private actionId?: string,
  ) {}

  /** A call during an attempt, such as a double tap, shares that attempt's result. */
  submit(contribution: Contribution): Promise<SubmitResult> {
    this.resultPromise ??= this.attempt(contribution).finally(() => {
      this.resultPromise = null;
    });
    return this.resultPromise;
  }

  /** An attempt in flight cannot be recalled, so the queue takes over its result. */
  discard(): void {
    if (this.resultPromise === null) {
      this.withdrawUncertainAction();
    } else {
      this.release();
    }
  }

  /** Leaves whatever is unsent to be replayed in the background. */
  release(): void {
    if (this.actionId !== undefined) {
      this.queue.release(this.actionId);
    }
  }

  private async attempt(contribution: Contribution): Promise<SubmitResult> {
    if (this.uncertainAction && !canAmend(this.uncertainAction, contribution)) {
      this.withdrawUncertainAction();
    }
    const action = this.queue.createAction(contribution, this.actionId);
    this.actionId = action.id;
    const result = await this.queue.submit(action, {canRetry: true});
    if (result.status === 'failed') {
      this.uncertainAction = action;
    } else if (result.status !== 'refused') {
      this.reset();
    }
    return result;
  }

  private withdrawUncertainAction(): void {
    if (this.uncertainAction !== null) {
      this.queue.withdraw(this.uncertainAction);
      this.reset();
    }
  }

  private reset(): void {
    this.actionId = undefined;
    this.uncertainAction = null;
  }
}
