import { DAY_MS, listSlots } from '@mendlane/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { anOwner, aRepair, aShop } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { refuse, server } from '../support/server';
import { press, type } from '../support/steps';

const MOVE = 'POST /repairs/:id/status';

async function openAsStaff(repair, ...others) {
  await renderApp({
    user: anOwner(),
    shops: [aShop()],
    repairs: [repair, ...others],
    path: `repairs/${repair.id}`,
  });
  server.on(MOVE, ({ id, body }) => aRepair({ id, status: body.to }));
}

test('declining needs a reason', async () => {
  await openAsStaff(aRepair());
  await press('Decline');
  await press('Decline');
  expect(await screen.findByText('Give the customer a reason.')).toBeVisible();

  await type('Reason', 'No parts are made for it.');
  await press('Decline');
  expect(await screen.findByText('Read-only')).toBeVisible();
  expect(server.calls(MOVE)).toMatchObject([
    { body: { to: 'declined', declineReason: 'No parts are made for it.' } },
  ]);
});

test('an estimate is sent in minor units, and a faulty one is explained', async () => {
  await openAsStaff(aRepair({ status: 'diagnosing', currency: 'EUR' }));
  await press('Ask for info');
  await type('Your question', 'Shall we replace the cable?');
  await type('Price estimate (EUR)', '-5');
  await press('Ask for info');
  expect(await screen.findByText('An amount can’t be negative.')).toBeVisible();

  await type('Price estimate (EUR)', '49,90');
  await press('Ask for info');
  expect(await screen.findByText('Waiting for the customer')).toBeVisible();
  expect(server.calls(MOVE)).toMatchObject([{ body: { to: 'info_needed', estimateMinor: 4990 } }]);
});

const choose = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

/** The repair after one more event, made by a colleague. */
function byColleague(repair, event, changes = {}) {
  const { status = repair.status } = changes;
  const made = { ...repair.events[0], id: aRepair().id, from: repair.status, to: status };
  const colleague = { byUserId: aRepair().id, byName: 'Priya Nair', byRole: 'staff' };
  const events = [...repair.events, { ...made, ...colleague, ...event }];
  return aRepair({ id: repair.id, status, events, version: repair.version + 1, ...changes });
}

test('a common reason joins what was typed', async () => {
  await openAsStaff(aRepair());
  await press('Decline');
  await type('Reason', 'Sorry, Ada.');
  await choose('checkbox', 'Fully booked');
  await choose('checkbox', 'No parts');
  await choose('checkbox', 'Fully booked');
  await press('Decline');
  expect(server.calls(MOVE)).toMatchObject([
    { body: { declineReason: 'Sorry, Ada. We can’t get the parts for this model.' } },
  ]);
});

test('Accept opens on the preferred slot, with its other arrivals', async () => {
  const slot = listSlots(aShop(), new Date(Date.now() + 3 * DAY_MS))[0].toISOString();
  const due = () => aRepair({ status: 'accepted', confirmedSlot: slot });
  await openAsStaff(aRepair({ preferredSlot: slot }), due(), due());
  await press('Accept');
  expect(await screen.findByRole('radio', { name: /2 due/ })).toBeChecked();
  await press('Accept');
  expect(server.calls(MOVE)).toMatchObject([{ body: { confirmedSlot: slot } }]);
});

test('a preferred slot that has passed is not sent', async () => {
  await openAsStaff(aRepair({ preferredSlot: '2020-01-06T15:00:00.000Z' }));
  await press('Accept');
  expect(await screen.findByText(/no longer on offer/)).toBeVisible();
  await press('Accept');
  expect(await screen.findByText('Choose a drop-off time.')).toBeVisible();
  expect(server.calls(MOVE)).toEqual([]);
});

test('a lost race names the colleague', async () => {
  const repair = aRepair({ status: 'checked_in' });
  await openAsStaff(repair);
  const moved = byColleague(repair, {}, { status: 'diagnosing' });
  server.on(MOVE, refuse('move_not_allowed', { repair: moved }));
  await press('Diagnose');
  expect(await screen.findByText('Priya Nair got there first')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Start repair' })).toBeEnabled();
});

test('what was typed outlives a repair that a colleague closes', async () => {
  const repair = aRepair();
  await openAsStaff(repair);
  await press('Accept');
  await type('Note for the customer', 'Bring the charger.');
  const declined = byColleague(repair, { note: 'No parts.' }, { status: 'declined' });
  const modal = screen.getAllByLabelText('Accept').find(({ type }) => type === 'Modal');
  await act(async () => server.publish([declined]));
  expect(await screen.findByText('Priya Nair got there first')).toBeVisible();
  expect(screen.getByText('Bring the charger.')).toBeVisible();
  // iOS would not present a second one while the first is being dismissed.
  expect(screen.getByLabelText('Priya Nair got there first') === modal).toBe(true);
});

test('work that a colleague overtakes is added to theirs, with no line twice', async () => {
  const repair = aRepair({ status: 'repairing', estimateMinor: 8900 });
  await openAsStaff(repair);
  await press('Mark ready');
  await type('Line 1 amount', '40');
  await press('Add a part');
  await type('Line 2 description', 'Cable');
  await type('Line 2 amount', '9');
  const lines = [{ kind: 'labour', description: 'Repair', amountMinor: 4000 }];
  const work = { outcome: 'repaired', workDone: 'Resoldered.', lines, warrantyDays: 30 };
  const ready = byColleague(repair, {}, { status: 'ready', totalMinor: 4000, ...work });
  await act(async () => server.publish([ready]));
  server.on('PATCH /repairs/:id/work', ready);

  await press('Add mine');
  await press('Save correction');
  const both = { ...work, lines: [...lines, { description: 'Cable', amountMinor: 900 }] };
  expect(server.calls('PATCH /repairs/:id/work')).toMatchObject([
    { body: { ...both, expected: work } },
  ]);
});

test.each([
  ['Cash', -1100, { amountMinor: 1100, method: 'cash', refund: true, id: expect.any(String) }],
  ['Not paid yet', 3900, undefined],
])('handing back by “%s” with %i due notes what changed hands', async (chip, dueMinor, payment) => {
  await openAsStaff(aRepair({ status: 'ready', totalMinor: 3900, dueMinor }));
  await press('Mark collected');
  await choose('checkbox', chip);
  await press('Mark collected');
  const [{ body }] = server.calls(MOVE);
  expect([body.dueMinor, body.payment]).toEqual([dueMinor, payment]);
});

test('a move does not undo an estimate that a colleague revised meanwhile', async () => {
  const repair = aRepair({ status: 'checked_in', estimateMinor: 5000 });
  await openAsStaff(repair);
  await press(/^Diagnose, with a note/);
  const estimateMinor = 9000;
  const revised = byColleague(repair, { kind: 'estimate', estimateMinor }, { estimateMinor });
  await act(async () => server.publish([revised]));
  expect(await screen.findByText(/By Priya Nair, while you had this open/)).toBeVisible();
  await press('Diagnose');
  expect(server.calls(MOVE)[0].body).not.toHaveProperty('estimateMinor');
});

test.each([
  [null, 'Ada Okafor hasn’t answered the $89.00 estimate.'],
  ['declined', 'Ada Okafor declined the $89.00 estimate.'],
])('starting work asks first when the decision is %s', async (estimateDecision, warning) => {
  await openAsStaff(aRepair({ status: 'diagnosing', estimateMinor: 8900, estimateDecision }));
  await press('Start repair');
  expect(await screen.findByText(warning)).toBeVisible();
  await press('Start anyway');
  expect(server.calls(MOVE)).toMatchObject([{ body: { to: 'repairing' } }]);
});

test('an approved estimate asks nothing until its price is changed', async () => {
  await openAsStaff(
    aRepair({ status: 'diagnosing', estimateMinor: 8900, estimateDecision: 'approved' }),
  );
  await press(/^Start repair, with a note/);
  expect(screen.queryByText('Start without approval?')).toBeNull();
  await type('Price estimate (USD)', '120');
  expect(await screen.findByText('Ada Okafor hasn’t seen this new estimate.')).toBeVisible();
});
