import { act, fireEvent, screen } from '@testing-library/react-native';
import { anOwner, aRepair, aShop } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { press, type } from '../support/steps';

const MOVE = 'POST /repairs/:id/status';

const choose = (name: string, role = 'radio') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function openReady(changes = {}) {
  const repair = aRepair({ status: 'diagnosing', currency: 'EUR', ...changes });
  await renderApp({
    user: anOwner(),
    shops: [aShop({ warrantyDays: 90 })],
    repairs: [repair],
    path: `repairs/${repair.id}`,
  });
  server.on(MOVE, ({ id, body }) => aRepair({ id, status: body.to }));
  await press('Mark ready');
}

test('the outcome is asked for, and only a repaired device gets a warranty', async () => {
  await openReady();
  await press('Mark ready');
  expect(await screen.findByText('Choose an outcome.')).toBeVisible();

  await choose('Repaired');
  expect(await screen.findByLabelText('Warranty days')).toHaveDisplayValue('90');
  await choose('No fault found');
  await press('Mark ready');
  expect(server.calls(MOVE)).toMatchObject([{ body: { outcome: 'no_fault_found', lines: [] } }]);
  expect(server.calls(MOVE)[0].body).not.toHaveProperty('warrantyDays');
});

test('the bill starts from the price that was shown, and dropping it takes a choice', async () => {
  const shownPrice = { fromMinor: 11900, model: null, plusTax: false };
  await openReady({ status: 'repairing', service: 'screen', shownPrice });
  expect(await screen.findByLabelText('Line 1 description')).toHaveDisplayValue('Screen');
  expect(screen.getByLabelText('Line 1 amount')).toHaveDisplayValue('119.00');

  await choose('No fault found');
  await press('Mark ready');
  expect(await screen.findByText('Add a charge, or choose No charge.')).toBeVisible();
  await choose('No charge', 'checkbox');
  await press('Mark ready');
  expect(server.calls(MOVE)).toMatchObject([
    { body: { noCharge: true, lines: [], services: ['screen'] } },
  ]);
});

test('faulty lines are explained together, and empty ones are left out', async () => {
  await openReady();
  await choose('Repaired');
  await press('Add labour');
  await press('Add a part');
  await type('Line 2 amount', '-5');
  await type('Warranty days', '1.5');
  await press('Mark ready');
  expect(await screen.findByText('Say what this is for.')).toBeVisible();
  expect(screen.getByText('A warranty runs for 0 to 3650 days.')).toBeVisible();

  await type('Line 1 description', 'Logic board');
  expect(await screen.findByText('An amount can’t be negative.')).toBeVisible();
  await type('Line 1 amount', '1.543,00');
  await type('Warranty days', '45');
  await press('Mark ready');
  const lines = [{ kind: 'part', description: 'Logic board', amountMinor: 154300 }];
  expect(server.calls(MOVE)).toMatchObject([{ body: { lines, warrantyDays: 45 } }]);
});
