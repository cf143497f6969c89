import type { Repair } from '@mendlane/domain';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Text } from '@/components/ui/Text';
import { aRepair, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { press } from '../support/steps';

async function openRecord(changes: Partial<Repair>) {
  const record = aRepair({ status: 'collected', ...changes });
  await renderApp({ user: aUser(), repairs: [record], path: `repairs/${record.id}` });
  await screen.findByText('Read-only');
}

test('a total above the approved estimate says by how much', async () => {
  await openRecord({
    approvedMinor: 8900,
    totalMinor: 9900,
    lines: [{ kind: 'part', description: 'Display cable', amountMinor: 9900 }],
  });
  expect(screen.getByText('$10.00 more than the approved estimate')).toBeTruthy();
});

test('a warranty that has ended offers no claim', async () => {
  await openRecord({ warrantyUntil: '2020-03-18' });
  expect(screen.getByText('Ended Mar 18, 2020')).toBeTruthy();
  expect(screen.queryByText('Report a problem')).toBeNull();
});

test('a declined request gives its reason and no charges', async () => {
  await openRecord({ status: 'declined', declineReason: 'No parts are made for it.' });
  expect(screen.getByText('No parts are made for it.')).toBeTruthy();
  expect(screen.queryByText('Charged')).toBeNull();
});

test('a claim that is under way is opened, not made again', async () => {
  const record = aRepair({ status: 'collected', warrantyUntil: '9999-01-01' });
  const claim = aRepair({
    issue: 'The flicker is back.',
    follows: { repairId: record.id, reference: record.reference, reason: 'warranty' },
  });
  await renderApp({ user: aUser(), repairs: [record, claim], path: `repairs/${record.id}` });
  await press('See your open claim');
  expect(await screen.findByText(claim.issue)).toBeTruthy();
});

test('the shop is called on today’s number, while the record keeps its old address', async () => {
  const { shop } = aRepair();
  const today = { addressText: '9 New St', phone: '+12125550199', standing: 'listed' };
  server.on('GET /repairs/:id/shop-contact', { ...shop, ...today });
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openRecord({});
  await screen.findByText(/9 New St/);
  expect(screen.getByText(shop.addressText)).toBeTruthy();
  await press('Call the shop');
  expect(dial).toHaveBeenCalledWith('tel:+12125550199');
});

test('a warranty from a shop that has closed can still be put in writing', async () => {
  await openRecord({ warrantyUntil: '9999-01-01', otherSideGone: true });
  await press('Report a problem');
  expect(await screen.findByText('The shop has left Mendlane')).toBeTruthy();
  expect(await screen.findByText('Ask Mendlane')).toBeTruthy();
});

test('a reference is joined across its hyphens, except where it can be copied', () => {
  render(<Text>Ada · ML-7K42-Q9</Text>);
  expect(screen.getByText('Ada · ML-\u20607K42-\u2060Q9')).toBeOnTheScreen();
  screen.rerender(<Text selectable>Ada · ML-7K42-Q9</Text>);
  expect(screen.getByText('Ada · ML-7K42-Q9')).toBeOnTheScreen();
});
