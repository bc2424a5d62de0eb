import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Delivers both presses before React renders again, as a busy JavaScript thread does. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
