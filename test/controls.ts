import {screen, userEvent} from '@testing-library/react-native';

/** Waits for a control and presses it. */
export async function pressControl(
  role: 'button' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of the field with the accessible name `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
