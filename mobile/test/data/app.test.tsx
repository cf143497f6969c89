import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { aMessage, aRepair, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { press } from '../support/steps';

const marks = () => server.calls('POST /repairs/:id/read').map(({ id, body }) => ({ id, ...body }));

const at = (top: number, height: number) => (report: (...box: number[]) => void) =>
  report(0, top, 390, height);
/** Nothing is laid out here, so every view lies where the test says. */
const placeViews = (top: number) => View.prototype.measureInWindow.mockImplementation(at(top, 60));

afterEach(() => {
  View.prototype.measureInWindow.mockReset();
  ScrollView.prototype.getNativeScrollRef.mockReset();
});

test('a message reaches the open repair, which alone is marked read once the message is in view', async () => {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({ measureInWindow: at(100, 600) });
  placeViews(1500);
  const repair = aRepair({ status: 'accepted' });
  await renderApp({
    user: aUser(),
    repairs: [repair, aRepair({ unread: 1 })],
    path: `repairs/${repair.id}`,
  });
  await screen.findByText(repair.issue);
  expect(marks()).toEqual([]);

  const message = aMessage({ repairId: repair.id });
  server.publish([{ ...repair, version: 9, messageCount: 1, unread: 1 }], [message]);
  await screen.findByText(message.body);
  await press(/New message/);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 876, animated: false });
  expect(marks()).toEqual([]);

  placeViews(1500 - 876);
  const scrolled = { nativeEvent: { contentOffset: { y: 876 } } };
  await act(async () => fireEvent.scroll(screen.getByText(message.body), scrolled));
  await waitFor(() => expect(marks()).toEqual([{ id: repair.id, ...repair.seen, messages: 1 }]));
});
