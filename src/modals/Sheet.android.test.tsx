import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {renderWithProviders} from '@test/renderWithProviders';

import {Sheet} from './Sheet';

test.each([
  [true, 1],
  [false, 0],
])(
  'with isVisible %p, the back button calls onClose %d times',
  async (isVisible, expectedCallCount) => {
    const onClose = jest.fn();
    await renderWithProviders(
      <Sheet isVisible={isVisible} label="Rate" onClose={onClose} />,
    );

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);
