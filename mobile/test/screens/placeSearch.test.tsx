import { act, fireEvent, screen } from '@testing-library/react-native';
import { aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { press, type } from '../support/steps';

const SEARCH = 'Repair, shop, city or postcode';
const aPlace = (label: string, more?: object) => ({
  label,
  lat: 1,
  lng: 1,
  country: 'US',
  ...more,
});

async function searchAndSubmit(text: string, answer: object) {
  server.on('GET /suggestions', { shops: [], places: [], postcodesMissing: false, ...answer });
  await renderApp({ user: aUser(), shops: [aShop()] });
  await type(SEARCH, text);
  await act(async () => fireEvent(screen.getByLabelText(SEARCH), 'submitEditing'));
}

test('Enter asks which place is meant when none is clearly the best', async () => {
  const places = [aPlace('Springfield, Missouri'), aPlace('Springfield, Illinois')];
  await searchAndSubmit('springfield', { places });
  await screen.findByText('Which place do you mean?');
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('springfield');

  await press(/Illinois/);
  expect(await screen.findByRole('button', { name: /near Springfield/ })).toBeOnTheScreen();
});

test('Enter asks about the repair when words are left over', async () => {
  await searchAndSubmit('screen replacement', { needs: [{ service: 'screen' }] });
  await screen.findByText('Is this the repair you mean?');

  await press(/Compare prices/);
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
});

test('a postcode that is placed only at its town says so, and distances are from the town', async () => {
  const places = [aPlace('560066 Bengaluru, Karnataka', { centreOf: 'Bengaluru' })];
  await searchAndSubmit('560066', { places });
  await press(/Only the centre of Bengaluru/);
  expect(await screen.findByRole('button', { name: /near Bengaluru/ })).toBeOnTheScreen();
});

test('an unknown postcode asks for the town, and its foreign twin is marked and not taken', async () => {
  const places = [aPlace('10119 New York, United States', { foreignPostcode: true })];
  await searchAndSubmit('10119', { places, postcodeUnknown: true });
  await screen.findByText('We don’t know that postcode in your country');
  expect(screen.getByText('Postcode in another country')).toBeOnTheScreen();
});
