import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './clock';

/** Lets a chain of storage operations, requests and renders finish. */
export async function settleApp() {
  for (let step = 0; step < 4; step++) await advanceTime(5);
}

/** Waits for the button to appear, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settleApp();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}
