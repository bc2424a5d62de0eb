import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses the topmost control with `role` and `name`, and flushes what its handler awaits. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls[controls.length - 1]));
}
