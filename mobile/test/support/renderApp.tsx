import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { given, type World } from './given';
import { settle } from './renderData';

/** Starts the whole app; with `path`, on the one screen that this link opens. */
export async function renderApp({ path, ...world }: World & { path?: string } = {}) {
  given(world);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `mendlane://${path}` : null);
  const view = render(<App />);
  await settle();
  return view;
}
