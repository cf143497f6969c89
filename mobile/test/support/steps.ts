import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** The open sheet, which covers everything else, or else the screen. */
const topLayer = () => within(screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.root);

export async function press(name: string | RegExp) {
  const button = await topLayer().findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function type(label: string, text: string) {
  const input = await topLayer().findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
