import {getBackoffDelayMs} from '@/api/getBackoffDelayMs';

/** Schedules the next replay after a failure. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isEnabled = false;
  private uncountedFailureCount = 0;
  private delayedActionId: string | null = null;

  constructor(private readonly onElapsed: () => void) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.reset();
  }

  reset(): void {
    clearTimeout(this.timer);
    this.uncountedFailureCount = 0;
    this.delayedActionId = null;
  }

  /** For a failure that used no attempt. Any trigger may replay sooner. */
  scheduleReplay(): void {
    this.schedule(++this.uncountedFailureCount, null);
  }

  /** Delays `actionId` against other triggers too, so they cannot use up its attempts. */
  scheduleAttempt(actionId: string, attempts: number): void {
    this.schedule(attempts, actionId);
  }

  isDelaying(actionId: string): boolean {
    return this.delayedActionId === actionId;
  }

  private schedule(failureCount: number, actionId: string | null): void {
    if (this.isEnabled) {
      clearTimeout(this.timer);
      this.delayedActionId = actionId;
      this.timer = setTimeout(() => {
        this.delayedActionId = null;
        this.onElapsed();
      }, getBackoffDelayMs(failureCount));
    }
  }
}
