import { fireEvent, screen } from '@testing-library/react-native';
import type { Region } from 'react-native-maps';

/** Nothing is laid out here, and a map waits for its size. */
export function layOutMap(label: string | RegExp, { height = 240 } = {}) {
  fireEvent(screen.getByLabelText(label), 'layout', {
    nativeEvent: { layout: { width: 360, height } },
  });
}

export function dragMap(region: Region) {
  fireEvent(screen.getByTestId('map'), 'touchStart');
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region, {});
}
