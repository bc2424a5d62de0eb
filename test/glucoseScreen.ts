import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses a button and waits for the promises that its handler starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Fills and submits the open glucose form. Without `contextLabel` the suggested context is kept. */
export async function submitReading(valueText: string, contextLabel?: string) {
  fireEvent.changeText(await screen.findByLabelText('The number on your meter'), valueText);
  if (contextLabel) fireEvent.press(screen.getByRole('radio', { name: contextLabel }));
  await pressButton('Save reading');
}
