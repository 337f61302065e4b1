import {toastQueueAtom} from '@/atoms/toastAtom';
import {
  type AppDependencies,
  createAppDependencies,
} from '@/createAppDependencies';
import {FormSubmission} from '@/offline/FormSubmission';
import type {Contribution} from '@/offline/PendingAction';
import {failedActionsAtom, pendingActionsAtom} from '@/offline/actionAtoms';
import type {Services} from '@/services/Services';

import {USER_ID, USER_POSITION, buildMe, buildRestroom} from '../builders';
import {FakeServer} from '../fakeServer';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeAuthority} from './FakeAuthority';

/** The data layer without React, on a fake server that has one restroom. */
export class HeadlessApp {
  readonly server = new FakeServer();
  readonly authority = new FakeAuthority(this.server);
  readonly services = createFakeServices(this.server, USER_POSITION);
  readonly restroom = buildRestroom();
  private process = {isAlive: true};
  dependencies = this.launch(this.process);

  static async createSignedIn(): Promise<HeadlessApp> {
    const app = new HeadlessApp();
    app.server.restrooms = [app.restroom];
    await app.signIn(USER_ID);
    return app;
  }

  get pendingActions() {
    return this.dependencies.store.get(pendingActionsAtom);
  }

  get failedActions() {
    return this.dependencies.store.get(failedActionsAtom);
  }

  get toastMessages() {
    return this.dependencies.store
      .get(toastQueueAtom)
      .map(({message}) => message);
  }

  signIn(userId: string): Promise<void> {
    return this.dependencies.sessionManager.startSession(
      this.authority.issueTokens(userId),
      buildMe({id: userId}),
    );
  }

  openForm(failedActionId?: string): FormSubmission {
    return new FormSubmission(this.dependencies.actionQueue, failedActionId);
  }

  /** Submits `contribution` with no connection and resolves to its record id. */
  async enqueue(contribution: Contribution): Promise<string> {
    this.server.setReachable(false);
    await this.openForm().submit(contribution);
    await this.replay();
    this.server.setReachable(true);
    return this.pendingActions.at(-1)!.id;
  }

  replay(): Promise<void> {
    return this.dependencies.replayWorker.replayPendingActions();
  }

  /** Kills the process without cleanup: its requests in flight never return to it. */
  restart(): void {
    this.process.isAlive = false;
    this.process = {isAlive: true};
    this.dependencies = this.launch(this.process);
  }

  private launch(process: {isAlive: boolean}): AppDependencies {
    const haltIfKilled = () =>
      process.isAlive ? undefined : new Promise(() => {});
    const httpAdapter: Services['httpAdapter'] = async config => {
      await haltIfKilled();
      return this.server.httpAdapter(config).finally(haltIfKilled);
    };
    const dependencies = createAppDependencies({...this.services, httpAdapter});
    dependencies.replayWorker.setTimedRetriesEnabled(true);
    return dependencies;
  }
}
