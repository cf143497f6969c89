import { screen, waitFor } from '@testing-library/react-native';
import { aMessage, aRepair, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const marks = () => server.calls('POST /repairs/:id/read').map(({ id, body }) => ({ id, ...body }));

test('a message reaches the open repair, and only that repair is marked read', async () => {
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
  await waitFor(() =>
    expect(marks()).toEqual([{ id: repair.id, events: 2, messages: 1, addenda: 0 }]),
  );
});
