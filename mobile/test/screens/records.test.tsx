import { screen } from '@testing-library/react-native';
import { anOwner, aRepair, aShop } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { aPage, server } from '../support/server';

test('a repair that a colleague closes joins the records on screen', async () => {
  const repair = aRepair({ status: 'ready' });
  server.on('GET /records', aPage([]));
  await renderApp({ user: anOwner(), shops: [aShop()], repairs: [repair], path: 'records' });
  await screen.findByText(/No records yet/);
  await screen.findByText(/all caught up/, { includeHiddenElements: true });

  const record = aRepair({ id: repair.id, status: 'collected', version: 99 });
  server.on('GET /records', aPage([record]));
  server.publish([record]);
  expect(await screen.findByRole('button', { name: /ThinkPad/ })).toBeVisible();
});
