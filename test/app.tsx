import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';

configure({ asyncUtilTimeout: 15_000 });

export async function launchApp() {
  render(<App />);
  await screen.findAllByRole('heading');
}

export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export const openTab = (name: string) => tap(name, 'tab');

export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
