import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {colorScheme} from 'nativewind';
import {Platform} from 'react-native';

import 'react-native-css-interop/dist/runtime/components';

import {injectData} from 'react-native-css-interop/dist/runtime/native/styles';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {TextField} from '@/components/TextField';
import {ColorSchemeScope} from '@/theme/ColorSchemeScope';
import {PALETTES} from '@/theme/colors';
import {SHADOWS} from '@/theme/shadows';

import {listStringLiterals} from './listStringLiterals';
import {compileNativeStyles} from './selectNativeClasses';

// Other tests render without styles, and the browser preview uses real CSS.
beforeAll(() => {
  const words = listStringLiterals('src').flatMap(literal => literal.words);
  injectData(compileNativeStyles(words, Platform.OS));
});

beforeEach(() => colorScheme.set('light'));

function renderFloatingButton() {
  render(<IconButton isFloating icon={() => null} label="Locate" />);
  return screen.getByRole('button');
}

test('a colour token follows a change to the dark scheme', () => {
  render(<Text>Restroom</Text>);

  act(() => colorScheme.set('dark'));

  expect(screen.getByText('Restroom')).toHaveStyle({
    color: PALETTES.dark['text-primary'].toLowerCase(),
  });
});

test('a scope overrides the system scheme', () => {
  render(
    <ColorSchemeScope colorScheme="dark" className="flex-1">
      <Text>Restroom</Text>
    </ColorSchemeScope>,
  );

  expect(screen.getByText('Restroom')).toHaveStyle({
    color: PALETTES.dark['text-primary'],
  });
});

test('a control keeps its classes beside an inline style', () => {
  const button = renderFloatingButton();

  expect(button).toHaveStyle({...SHADOWS.control, width: 48, height: 48});
});

test('a control dims while it is pressed', () => {
  render(<Button label="Save" />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.7);
});

test('a text field has the size of body text', () => {
  render(<TextField label="Name" value="" />);

  expect(screen.getByLabelText('Name')).toHaveStyle({fontSize: 16});
});
