import {act} from '@testing-library/react-native';

import {userLocationAtom} from '@/atoms/locationAtoms';

import {USER_POSITION} from '@test/builders';
import {changeAppState} from '@test/changeAppState';
import {renderWithProviders} from '@test/renderWithProviders';

import {LocationTracker} from './LocationTracker';

test('releases the watch in the background', async () => {
  const {services} = await renderWithProviders(<LocationTracker />);

  await changeAppState('background');

  expect(services.location.listenerCount).toBe(0);
});

test('picks up a permission granted while in the background', async () => {
  const {services, dependencies} = await renderWithProviders(
    <LocationTracker />,
    {location: 'denied'},
  );
  await changeAppState('background');
  services.location.emitFix(USER_POSITION);

  await changeAppState('active');

  expect(dependencies.store.get(userLocationAtom).status).toBe('located');
});

test.each([
  ['unavailable', expect.objectContaining(USER_POSITION)],
  ['denied', null],
])('after the failure %s, the fix is %p', async (failure, expectedFix) => {
  const {services, dependencies} = await renderWithProviders(
    <LocationTracker />,
  );

  await act(async () => services.location.emitFailure(failure));

  expect(dependencies.store.get(userLocationAtom).fix).toEqual(expectedFix);
});
