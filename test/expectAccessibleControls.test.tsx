import {render} from '@testing-library/react-native';
import {Pressable, Text, TextInput} from 'react-native';

import {expectAccessibleControls} from './expectAccessibleControls';

test('accepts a button that its text names', () => {
  render(
    <Pressable role="button">
      <Text>Save</Text>
    </Pressable>,
  );

  expect(expectAccessibleControls).not.toThrow();
});

test('rejects a control without a role', () => {
  render(<Pressable aria-label="Save" />);

  expect(expectAccessibleControls).toThrow('has no role');
});

test('rejects a button without a label', () => {
  render(<Pressable role="button" />);

  expect(expectAccessibleControls).toThrow('has no label');
});

test('rejects a text field that has only a placeholder', () => {
  render(<TextInput placeholder="Name" />);

  expect(expectAccessibleControls).toThrow('has no label');
});
