import { act, fireEvent, screen } from '@testing-library/react-native';

const PATIENCE = { timeout: 15_000 };

export const see = (text) => screen.findByText(text, {}, PATIENCE);
export const fieldOf = (label) => screen.findByLabelText(label, {}, PATIENCE);
export const fill = async (label, text) => fireEvent.changeText(await fieldOf(label), text);

/** Does not wait for the handler, which may itself be waiting for the answer to a dialog. */
export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }, PATIENCE));
  await act(async () => {});
}
