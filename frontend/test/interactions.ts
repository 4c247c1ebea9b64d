import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is shown and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeInto(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}
