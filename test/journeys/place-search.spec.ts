import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, control, shown } from '../support/steps';

async function search(page: Page, text: string) {
  const field = control(page, 'searchbox', 'Repair, shop, city or postcode');
  await field.fill(text);
  await field.press('Enter');
}

test('search says what it does not know, and asks rather than guesses', async ({ given, open }) => {
  await given.shop();
  const page = await open(await given.customer());

  await search(page, 'W1F 8SU');
  await expect(shown(page, 'We don’t know that postcode')).toBeVisible();
  await search(page, '560066');
  await expect(shown(page, 'Postcode in another country')).toBeVisible();
  await search(page, 'springfield');
  await expect(shown(page, 'Which place do you mean?')).toBeVisible();
  await search(page, 'uptown brooklyn');
  await expect(shown(page, 'Only the centre of Brooklyn').first()).toBeVisible();

  await search(page, '11249');
  await expect(button(page, /1 shop near Brooklyn/)).toBeVisible();
});

test('a shop’s own postcode finds it with no import', async ({ given, open }) => {
  const soho = { addressText: '12 Berwick St, London W1F 8SU', lat: 51.5139, lng: -0.1357 };
  await given.shop({ ...soho, country: 'GB' });
  const page = await open(await given.customer());

  await search(page, 'w1f 8su');
  await expect(button(page, /1 shop near W1F 8SU London/)).toBeVisible();
});
