import { render } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { PushGateway } from '@/platform/pushGateway';
import App from '../../App';
import { given, type World } from './given';
import { settle } from './renderData';

/** Starts the whole app; with `path`, on the one screen that this link opens. */
export async function renderApp({
  path,
  pushGateway,
  ...world
}: World & { path?: string; pushGateway?: PushGateway } = {}) {
  given(world);
  const link = path ? `mendlane://app/${path}` : null;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  jest.mocked(useLinkingURL).mockReturnValue(link);
  const view = render(<App pushGateway={pushGateway} />);
  await settle();
  return view;
}
