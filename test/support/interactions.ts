import { configure, fireEvent, screen } from '@testing-library/react-native';
import { WAIT_TIMEOUT_MS } from './wait-until';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

/** Waits for an enabled control and presses it. Of several matches it takes the last, which is a dialog's if one is open. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, {
    name,
    disabled: false,
    busy: false,
  });
  fireEvent.press(controls.at(-1));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Matches the tab whatever count follows its name. */
export function openTab(name: string) {
  return pressControl('tab', new RegExp(`^${name}`));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
