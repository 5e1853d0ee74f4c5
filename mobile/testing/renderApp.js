import { render, screen } from '@testing-library/react-native';
import { App } from '../App';

export async function renderApp() {
  render(<App />);
  await screen.findByRole('button', { name: 'I understand' });
}
