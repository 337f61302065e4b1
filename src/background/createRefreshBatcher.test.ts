import {QueryObserver} from '@tanstack/react-query';

import {createQueryClient} from '@/api/createQueryClient';

import {BATCH_DELAY_MS, createRefreshBatcher} from './createRefreshBatcher';

const QUERY_KEY = ['nearby'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(queryFn) {
  const queryClient = createQueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn,
    initialData: 'old',
  });
  observer.subscribe(() => {});
  return {observer, batcher: createRefreshBatcher(queryClient)};
}

test('refetches once for a burst of changes', async () => {
  const queryFn = jest.fn(async () => 'new');
  const {batcher} = observeQuery(queryFn);

  Array.from({length: 50}).forEach(() => batcher.add(QUERY_KEY));
  await jest.advanceTimersByTimeAsync(10 * BATCH_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('lets a slow read finish while changes keep arriving', async () => {
  const {observer, batcher} = observeQuery(
    () =>
      new Promise(resolve => setTimeout(resolve, 3 * BATCH_DELAY_MS, 'new')),
  );

  for (let index = 0; index < 5; index++) {
    batcher.add(QUERY_KEY);
    await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);
  }

  expect(observer.getCurrentResult().data).toBe('new');
});
