import type {Page} from '@playwright/test';

import type {Contribution} from '@/offline/PendingAction';
import type {QueueState} from '@/offline/queueState';

import {formatTimestamp} from '@test/builders';
import {
  buildAction,
  buildNoteCreation,
  buildPinCreation,
  createStoredQueue,
} from '@test/sync/contributions';

import {APP_STORAGE_PREFIX} from '../../dev/deviceState';
import type {Phone} from '../support/Phone';
import {expect, test} from '../support/fixtures';

test.use({seed: 'none'});

async function openNotSent(
  page: Page,
  phone: Phone,
  queueState: Partial<QueueState>,
) {
  await page.evaluate(
    ([prefix, items]) =>
      Object.entries(items).forEach(([key, value]) =>
        localStorage.setItem(prefix + key, value),
      ),
    [APP_STORAGE_PREFIX, createStoredQueue(queueState)] as const,
  );
  await phone.restart('/profile');
  await page.getByRole('button', {name: /^Not sent/}).click();
}

test('Not sent', async ({api, capture, page, phone}) => {
  const user = await api.createUser();
  const restroom = await api.createRestroom({
    name: 'Esplanadi park kiosk',
    type: 'portable',
  });
  const build = (contribution: Contribution, ageMinutes: number) =>
    buildAction(contribution, {
      userId: user.id,
      createdAt: formatTimestamp(Date.now() - ageMinutes * 60_000),
    });
  const pin = build(
    buildPinCreation({name: 'Blue cabin by the stage', hours: '9am-9pm'}),
    130,
  );
  const droppedNote = {
    action: build(
      buildNoteCreation(
        restroom.id,
        'The lock sticks, so lift the handle while you turn it.',
      ),
      45,
    ),
    refusal: null,
    dependents: [],
  };
  await phone.launch({user});
  await expect(
    page.getByTestId('map').getByRole('button', {name: /Esplanadi/}),
  ).toBeVisible();
  await phone.setAirplaneMode(true);

  await openNotSent(page, phone, {
    failed: [
      {
        action: pin,
        refusal: {
          code: 'duplicate_restroom',
          message: '',
          existingRestroom: restroom,
        },
        dependents: [
          build(buildNoteCreation(pin.id, 'Behind the sound tent.'), 125),
        ],
      },
      droppedNote,
    ],
  });
  await capture('not-sent-failed');
  await page.getByRole('button', {name: 'Discard'}).first().click();
  await capture('not-sent-discard');

  await openNotSent(page, phone, {
    pending: [
      build(
        buildPinCreation({
          name: 'Trailhead cabin',
          accessNote: 'Past the barrier',
        }),
        25,
      ),
      build(
        {kind: 'rateRestroom', payload: {restroomId: restroom.id, stars: 4}},
        12,
      ),
      build(
        {
          kind: 'verifyRestroom',
          payload: {restroomId: restroom.id, outcome: 'locked'},
        },
        0,
      ),
    ],
  });
  await capture('not-sent-waiting');

  await openNotSent(page, phone, {failed: [droppedNote]});
  await page.getByRole('button', {name: 'Discard'}).click();
  await page.getByRole('button', {name: 'Discard change'}).click();
  await capture('not-sent-empty');
});
