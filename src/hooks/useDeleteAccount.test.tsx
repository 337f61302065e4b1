import {act} from '@testing-library/react-native';

import {renderHookWithProviders} from '@test/renderWithProviders';
import {buildPinCreation} from '@test/sync/contributions';

import {useDeleteAccount} from './useDeleteAccount';
import {useSendAction} from './useSendAction';

async function renderWithUnsentPin() {
  const app = await renderHookWithProviders(
    () => ({deletion: useDeleteAccount(), sendAction: useSendAction()}),
    {isSignedIn: true},
  );
  app.server.disconnect('createRestroom');
  await act(() =>
    app.result.current.sendAction(buildPinCreation({name: 'Unsent cabin'})),
  );
  return {
    ...app,
    getStoredText: () => [...app.services.storage.items.values()].join(),
  };
}

test('leaves nothing of the account on the phone', async () => {
  const {result, server, services, getStoredText} = await renderWithUnsentPin();

  await act(() => result.current.deletion.mutateAsync());

  expect(getStoredText()).not.toMatch(
    new RegExp(`Unsent cabin|${server.me.id}|${server.me.email}`),
  );
  expect(services.secureStorage.items.size).toBe(0);
});

test('keeps unsent actions when the deletion fails', async () => {
  const {result, server, getStoredText} = await renderWithUnsentPin();
  server.fail('deleteMe');

  await act(() =>
    expect(result.current.deletion.mutateAsync()).rejects.toThrow('500'),
  );

  expect(getStoredText()).toContain('Unsent cabin');
});
