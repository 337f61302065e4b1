import fc from 'fast-check';

import {USER_ID, createId} from '@test/builders';
import {FakeApiError} from '@test/fakeServer';
import {HeadlessApp} from '@test/sync/HeadlessApp';
import {
  buildNoteCreation,
  buildPinCreation,
  buildPinEdit,
} from '@test/sync/contributions';

const USER_IDS = [USER_ID, createId()];
const WRITE_OPERATIONS = ['createRestroom', 'updateRestroom', 'createNote'];
/** Longer than a form can wait: a timeout, a health check and its own timeout. */
const FORM_WAIT_MS = 60_000;

const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('createPin', 'editPin', 'createNote'),
      pinIndex: fc.nat(),
      onError: fc.constantFrom('retry', 'discard', 'leave'),
      isKilled: fc.constantFrom(false, false, false, true),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'fail',
        'failAfterCommit',
        'refuse',
        'loseReply',
        'hang',
      ),
      operation: fc.constantFrom(...WRITE_OPERATIONS),
      times: fc.integer({min: 1, max: 7}),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'disconnect',
        'reconnect',
        'startOutage',
        'recover',
        'restart',
        'wait',
        'expireToken',
        'endSession',
        'switchAccount',
      ),
    }),
  },
);

/** Drives the app and records what the server must hold in the end. */
class Simulation {
  userId = USER_ID;
  /** Records by a label that is unique to each accepted contribution. */
  expectedPins = [];
  expectedNotes = [];
  /** Resending an old edit from "Not sent" may overwrite a newer one. */
  reorderedPinIds = new Set();
  commitFailureCounts = {};
  labelCount = 0;

  constructor(app) {
    this.app = app;
    app.server.restrooms = [];
    WRITE_OPERATIONS.forEach(operation =>
      app.server.override(operation, (_request, next) => {
        const response = next();
        if (this.commitFailureCounts[operation]-- > 0) {
          throw new FakeApiError(502, 'internal_error');
        }
        return response;
      }),
    );
  }

  async run(step) {
    const {server, authority} = this.app;
    const {operation, times} = step;
    const handlers = {
      createPin: () => this.createPin(step),
      editPin: () => this.editPin(step),
      createNote: () => this.createNote(step),
      fail: () => server.fail(operation, {times}),
      failAfterCommit: () => (this.commitFailureCounts[operation] = times),
      refuse: () =>
        server.fail(operation, {status: 429, code: 'rate_limited', times}),
      loseReply: () => server.loseReply(operation, {times}),
      hang: () => server.hang(operation, {times}),
      disconnect: () => server.setReachable(false),
      reconnect: () => server.setReachable(true),
      startOutage: () => server.fail('*', {status: 503}),
      recover: () => this.recover(),
      restart: () => this.app.restart(),
      wait: () => jest.advanceTimersByTimeAsync(FORM_WAIT_MS),
      expireToken: () => authority.expireAccessTokens(),
      endSession: () => authority.revokeSessions(),
      switchAccount: () => this.signIn(USER_IDS.find(id => id !== this.userId)),
    };
    await handlers[step.type]();
    this.app.replay();
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Resolves to the accepted record's id and label, or to null if the user gave up. */
  async submit(buildContribution, {onError, isKilled}) {
    const form = this.app.openForm();
    for (let retryCount = 0; ; retryCount++) {
      const label = `label ${++this.labelCount}`;
      const resultPromise = form.submit(buildContribution(label));
      const {id} = this.app.pendingActions.at(-1);
      let status = 'unanswered';
      resultPromise.then(result => (status = result.status));
      await jest.advanceTimersByTimeAsync(0);
      if (isKilled && (status === 'unanswered' || status === 'failed')) {
        this.app.restart();
        return {id, label};
      }
      while (status === 'unanswered') {
        await jest.advanceTimersToNextTimerAsync();
      }
      if (
        status === 'sent' ||
        status === 'queued' ||
        (status === 'failed' && onError === 'leave')
      ) {
        form.release();
        return {id, label};
      }
      if (onError !== 'retry' || retryCount === 2) {
        form.discard();
        return null;
      }
    }
  }

  async createPin(step) {
    const record = await this.submit(name => buildPinCreation({name}), step);
    if (record) {
      this.expectedPins.push({
        id: record.id,
        name: record.label,
        createdBy: this.userId,
      });
    }
  }

  async editPin(step) {
    const pin = this.selectPin(step);
    // A discarded edit cannot be undone, so the user never discards one here.
    const record =
      pin &&
      (await this.submit(name => buildPinEdit(pin.id, {name}), {
        ...step,
        onError: 'leave',
      }));
    if (record) {
      pin.name = record.label;
    }
  }

  async createNote(step) {
    const pin = this.selectPin(step);
    const record =
      pin && (await this.submit(text => buildNoteCreation(pin.id, text), step));
    if (record) {
      this.expectedNotes.push({
        text: record.label,
        restroomId: pin.id,
        author: {id: this.userId},
      });
    }
  }

  /** Selects one of the user's pins that the map shows. */
  selectPin({pinIndex}) {
    const failedIds = this.app.failedActions.map(({action}) => action.id);
    const pins = this.expectedPins.filter(
      ({id, createdBy}) => createdBy === this.userId && !failedIds.includes(id),
    );
    return pins[pinIndex % pins.length];
  }

  recover() {
    this.commitFailureCounts = {};
    this.app.server.restore();
    this.app.server.setReachable(true);
  }

  async signIn(userId) {
    this.userId = userId;
    await this.app.dependencies.sessionManager.endSession();
    await this.app.signIn(userId);
  }

  async sendEverything() {
    // The remaining faults first meet the whole backlog.
    await this.run({type: 'reconnect'});
    await this.run({type: 'wait'});
    this.recover();
    for (const userId of USER_IDS) {
      await this.signIn(userId);
      await this.app.dependencies.replayWorker.replayWithoutBackoff();
      for (const {action} of this.app.failedActions) {
        if (action.kind === 'updateRestroom') {
          this.reorderedPinIds.add(action.payload.restroomId);
        }
        this.app.dependencies.actionQueue.resendFailedAction(action.id);
      }
      await this.app.replay();
    }
  }
}

const sortBy = (items, key) =>
  [...items].sort((first, second) => first[key].localeCompare(second[key]));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('neither loses nor doubles a contribution under random faults and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
      fc.boolean(),
      async (steps, isInitiallyOnline) => {
        jest.clearAllTimers();
        const simulation = new Simulation(await HeadlessApp.createSignedIn());
        simulation.app.server.setReachable(isInitiallyOnline);

        for (const step of steps) {
          await simulation.run(step);
        }
        await simulation.sendEverything();

        const {restrooms, notes} = simulation.app.server;
        const expectedPins = simulation.expectedPins.map(pin =>
          simulation.reorderedPinIds.has(pin.id)
            ? {...pin, name: expect.any(String)}
            : pin,
        );
        expect(sortBy(restrooms, 'id')).toMatchObject(
          sortBy(expectedPins, 'id'),
        );
        expect(sortBy(notes, 'text')).toMatchObject(
          sortBy(simulation.expectedNotes, 'text'),
        );
      },
    ),
    {seed: 20_270_110, numRuns: 200},
  );
});
