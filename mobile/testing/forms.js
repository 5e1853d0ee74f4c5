import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const see = (text) => screen.findByText(text);
export const fieldOf = (label) => screen.findByLabelText(label);
export const fill = async (label, text) => fireEvent.changeText(await fieldOf(label), text);
export const openTab = (name) => fireEvent.press(screen.getByRole(TAB_ROLE, { name }));

/** Does not wait for the handler, which may itself be waiting for the answer to a dialog. */
export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(target));
}
