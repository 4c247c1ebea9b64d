import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';

/** The mocked animation ends after 16 ms, and React Navigation sets state 32 ms after that. */
const TAB_TRANSITION_DELAYS_MS = [20, 40];

function findEnabledButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await findEnabledButton(name));
}

/** Both presses arrive before the next render. */
export async function doublePressButton(name: string | RegExp): Promise<void> {
  const button = await findEnabledButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function typeInto(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function waitForTabTransition(): Promise<void> {
  return act(async () => {
    for (const delayMs of TAB_TRANSITION_DELAYS_MS) await delay(delayMs);
  });
}

export async function pressTab(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
  await waitForTabTransition();
}
