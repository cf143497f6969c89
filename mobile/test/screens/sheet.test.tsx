import '@/lib/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { press } from '../support/steps';

async function open(holdsInput: boolean) {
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
  await screen.findByText('Note');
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
    const onClose = await open(false);
    await leave();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before typed text is lost', async () => {
    const onClose = await open(true);
    await leave();
    await press('Keep editing');
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    await leave();
    expect(onClose).not.toHaveBeenCalled();
    await press('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

const shownModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

test('a sheet opened in a sheet shares its Modal, hides it, and is the one that Back closes', async () => {
  const [closeForm, closeQuestion] = [jest.fn(), jest.fn()];
  const form = (question?: string) => (
    <Sheet title="Form" onClose={closeForm}>
      {question && <Sheet title={question} onClose={closeQuestion} />}
    </Sheet>
  );
  render(form('Which one?'));
  await screen.findByText('Which one?');
  screen.rerender(form('Are you sure?'));
  expect(screen.getByText('Are you sure?')).toBeVisible();
  expect(screen.queryByText('Form')).toBeNull();
  expect(shownModals()).toHaveLength(1);

  fireEvent(shownModals()[0], 'requestClose');
  expect(closeQuestion).toHaveBeenCalled();
  expect(closeForm).not.toHaveBeenCalled();
  screen.rerender(form());
  expect(screen.getByText('Form')).toBeVisible();
});

test('a sheet is presented only once the one before it has gone', async () => {
  const sheets = (...titles: string[]) => (
    <View>
      {titles.map((title) => (
        <Sheet key={title} title={title} onClose={jest.fn()} />
      ))}
    </View>
  );
  render(sheets('First'));
  await screen.findByText('First');
  screen.rerender(sheets('Second'));
  expect(shownModals()).toEqual([]);
  await screen.findByText('Second');

  screen.rerender(sheets('Second', 'Third'));
  expect(shownModals().map(({ props }) => props.animationType)).toEqual([
    Platform.OS === 'ios' ? 'none' : 'fade',
  ]);
  screen.rerender(sheets('Third'));
  expect(shownModals()).toEqual([]);
  await screen.findByText('Third');
});
