import '@/lib/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { press } from '../support/steps';

function open(holdsInput: boolean) {
  const onClose = jest.fn();
  render(
    <ConfirmSheet
      title="Note"
      confirmLabel="Save"
      holdsInput={holdsInput}
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );
  return onClose;
}

const handle = () => screen.UNSAFE_getAllByType(GestureDetector)[1].props.gesture.handlers;

describe.each([
  ['Close', () => press('Close')],
  ['Not now', () => press('Not now')],
  ['Back', () => act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'))],
  ['a drag', () => act(async () => handle().onEnd({ translationY: 200 }))],
])('%s', (_, leave) => {
  test('closes a sheet with nothing typed', async () => {
    const onClose = open(false);
    await leave();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before typed text is lost', async () => {
    const onClose = open(true);
    await leave();
    await press('Keep editing');
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    await leave();
    expect(onClose).not.toHaveBeenCalled();
    await press('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
