import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Waits for the button, presses it, and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
