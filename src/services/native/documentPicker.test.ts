import {pick} from '@react-native-documents/picker';

import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

test('returns a part with the type that Android needs for an upload', async () => {
  pick.mockResolvedValue([
    {uri: 'content://run', name: 'run.gpx', size: 120, type: null},
  ]);

  expect(await documentPicker.pickDocument()).toEqual({
    name: 'run.gpx',
    sizeBytes: 120,
    formDataPart: {
      uri: 'content://run',
      name: 'run.gpx',
      type: 'application/octet-stream',
    },
  });
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects on any other error', async () => {
  pick.mockRejectedValue(new Error('unreadable'));

  await expect(documentPicker.pickDocument()).rejects.toThrow('unreadable');
});
