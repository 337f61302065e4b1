import {act, waitFor} from '@testing-library/react-native';

import {renderHookWithProviders} from '@test/renderWithProviders';

import {usePagedList} from './usePagedList';

async function renderList() {
  const fetchPage = jest.fn(async ({query: {cursor}}) => ({
    data: cursor
      ? {items: ['older'], nextCursor: null}
      : {items: ['newer'], nextCursor: 'next'},
  }));
  const {result} = await renderHookWithProviders(() =>
    usePagedList({queryKey: ['list'], fetchPage, isEnabled: true}),
  );
  await waitFor(() => expect(result.current.items).toEqual(['newer']));
  return {result, fetchPage};
}

test('appends the next page once however often the list asks', async () => {
  const {result, fetchPage} = await renderList();

  act(() => {
    result.current.loadMore();
    result.current.loadMore();
  });

  await waitFor(() => expect(result.current.items).toEqual(['newer', 'older']));
  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test('retries the page that failed', async () => {
  const {result, fetchPage} = await renderList();
  fetchPage.mockRejectedValueOnce(new Error('offline'));
  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.error).not.toBeNull());

  await act(async () => result.current.refetch());

  await waitFor(() => expect(result.current.items).toEqual(['newer', 'older']));
});
