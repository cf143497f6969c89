import { randomUUID } from 'node:crypto';
import type { Message, Page as Paged, Repair, Status } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { findAccessFaults } from '../support/axe';
import { expect, test } from '../support/fixtures';
import type { createGiven } from '../support/given';
import { button, confirmSheet, control, field, openTab, shown } from '../support/steps';

type Given = ReturnType<typeof createGiven>;

const WIDE = { width: 1280, height: 800 };
const UPRIGHT = { width: 820, height: 1180 };
const AT_WORK: Status[] = ['diagnosing', 'repairing', 'ready'];

const row = (page: Page, text: string) =>
  page
    .locator('[aria-current]')
    .filter({ hasText: new RegExp(text), visible: true })
    .first();
const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });
const tab = (page: Page) => page.getByRole('tab', { selected: true });

async function expectOpen(page: Page, text: string) {
  await expect(row(page, text)).toHaveAttribute('aria-current', 'true');
  await expect(page.getByRole('main')).toContainText(text);
}

async function addEight(
  given: Given,
  name: string,
  statuses: Status[],
  parties: Parameters<Given['repair']>[0],
) {
  const repairs: Repair[] = [];
  for (let at = 0; at < 8; at++) {
    const status = statuses[at % statuses.length];
    repairs.push(await given.repair({ ...parties, status, device: { model: `${name} ${at}` } }));
  }
  return repairs;
}

async function expectEightInView(page: Page, name: string) {
  for (let at = 0; at < 8; at++) {
    await expect(row(page, `${name} ${at}`)).toBeInViewport({ ratio: 1 });
  }
}

test('staff work from a list with the open repair beside it', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const [record] = await addEight(given, 'Legion', ['cancelled'], { customer, shop });
  const repairs = await addEight(given, 'Yoga', AT_WORK, {
    customer: await given.customer(),
    shop,
  });
  const [request] = await addEight(given, 'Flex', ['submitted'], {
    customer: await given.customer(),
    shop,
  });
  const page = await open(shop.owner, { viewport: WIDE });

  await test.step('a request that is answered leaves the Queue, and stays open', async () => {
    await expectEightInView(page, 'Flex');
    expect(await findAccessFaults(page)).toEqual([]);
    await row(page, 'Flex 0').click();
    await expectOpen(page, 'Flex 0');
    await shop.owner.post(`/repairs/${request.id}/status`, {
      to: 'declined',
      declineReason: 'No part.',
    });
    await expect(row(page, 'Flex 0')).toBeHidden();
    await expect(title(page, 'Service record')).toBeVisible();
    await expect(row(page, 'Flex 1')).toBeVisible();
    await button(page, 'Close').click();
  });

  await test.step('back, forward and reload', async () => {
    await openTab(page, 'In progress');
    await row(page, 'Yoga 1').click();
    await expectOpen(page, 'Yoga 1');
    await expectEightInView(page, 'Yoga');
    await expect(tab(page).getByText('In progress')).toHaveCSS('font-family', /700Bold/);
    expect(await findAccessFaults(page)).toEqual([]);
    await page.goBack();
    await expect(shown(page, 'Repairs open here')).toBeVisible();
    await page.goForward();
    await expectOpen(page, 'Yoga 1');
    await page.reload();
    await expectOpen(page, 'Yoga 1');
    await expect(tab(page)).toContainText('In progress');
    await expect(page).toHaveURL(new RegExp(`/repairs/${repairs[1].id}$`));
  });

  await test.step('a message stays with its repair, and a sheet outlasts a turn', async () => {
    const composer = field(page, 'Message the customer');
    await composer.fill('The part is in.');
    await row(page, 'Yoga 4').click();
    await expect(composer).toHaveValue('');
    await row(page, 'Yoga 1').click();
    await expect(composer).toHaveValue('The part is in.');

    await button(page, 'Ask for info').click();
    const question = field(page, 'Your question');
    await question.fill('Which charger?');
    await page.setViewportSize(UPRIGHT);
    await expect(row(page, 'Yoga 4')).toBeHidden();
    await expect(question).toHaveValue('Which charger?');
    await page.setViewportSize(WIDE);
    await expect(row(page, 'Yoga 4')).toBeVisible();
    await expect(question).toHaveValue('Which charger?');
    await button(page, 'Not now').click();
    await confirmSheet(page, 'Discard');
    await expect(composer).toHaveValue('The part is in.');

    await button(page, 'Saved replies').click();
    await page.setViewportSize(UPRIGHT);
    await expect(row(page, 'Yoga 4')).toBeHidden();
    await confirmSheet(page, 'Close');
    await page.setViewportSize(WIDE);
  });

  await test.step('the keyboard', async () => {
    await openTab(page, 'Queue');
    await expect(row(page, 'Flex 1')).toBeInViewport();
    for (const [key, model] of [
      ['ArrowDown', 'Flex 1'],
      ['ArrowDown', 'Flex 2'],
      ['ArrowUp', 'Flex 1'],
    ]) {
      await page.keyboard.press(key);
      await expectOpen(page, model);
      await expect(row(page, model)).toBeFocused();
    }
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Tab');
    await expect(button(page, 'Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(shown(page, 'Requests open here')).toBeVisible();
    await expect(row(page, 'Flex 1')).toBeFocused();

    await page.keyboard.type(`${repairs[2].reference}\n`);
    await expectOpen(page, 'Yoga 2');
  });

  await test.step('a setting asks before another takes its place', async () => {
    await openTab(page, 'Shop');
    await row(page, shop.name).click();
    await field(page, /^Shop name/).fill('Copper Trace');
    await row(page, 'Team').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Discard|Leave/ })
      .click();
    await expectOpen(page, 'Team');
  });

  await test.step('New repair has the window, and Back returns to the list', async () => {
    await button(page, 'New repair').click();
    await expect(page.getByRole('tablist')).toBeHidden();
    await button(page, 'Back').click();
    await expect(tab(page)).toContainText('Shop');
  });

  await test.step('a closed repair’s link opens it beside Records', async () => {
    await page.goto(`./repairs/${record.id}`);
    await expectOpen(page, 'Legion 0');
    await expectEightInView(page, 'Legion');
    await button(page, 'Back').click();
    await expect(row(page, 'Records')).toBeInViewport();
  });
});

test('each of a customer’s lists has its item beside it', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  await addEight(given, 'Legion', ['collected'], { customer, shop });
  const [{ id }] = await addEight(given, 'Yoga', AT_WORK, { customer, shop });
  const receipts = async () =>
    (await shop.owner.get<Paged<Message>>(`/repairs/${id}/messages`)).items.map(
      ({ readAt }) => readAt !== null,
    );
  for (let at = 1; at <= 20; at++) {
    await shop.owner.post(`/repairs/${id}/messages`, { id: randomUUID(), body: `Finding ${at}` });
  }
  const page = await open(customer, {
    path: `repairs/${id}`,
    viewport: WIDE,
    geolocation: { latitude: 40.728, longitude: -73.986 },
  });

  await test.step('only the messages in view are read', async () => {
    await expectOpen(page, 'Yoga 0');
    await expect.poll(async () => (await receipts())[0]).toBe(true);
    await expectEightInView(page, 'Yoga');
    await expect(button(page, /new messages/)).toBeVisible();
    expect((await receipts()).at(-1)).toBe(false);
    await shown(page, 'Finding 20').scrollIntoViewIfNeeded();
    await expect.poll(async () => (await customer.get<Repair>(`/repairs/${id}`)).unread).toBe(0);

    await row(page, 'Yoga 1').click();
    await expectOpen(page, 'Yoga 1');
    await row(page, 'Yoga 0').click();
    await expect(shown(page, 'Finding 20')).toBeInViewport();
  });

  await test.step('History, devices and updates', async () => {
    await openTab(page, 'History');
    await expect(row(page, 'Legion 7')).toBeVisible();
    await expectEightInView(page, 'Legion');
    await row(page, 'Legion 3').click();
    await expectOpen(page, 'Legion 3');
    await button(page, 'My devices').click();
    await row(page, 'Yoga 5').click();
    await expect(page).toHaveURL(/devices\/.+/);
    await page.reload();
    await expectOpen(page, 'Yoga 5');
    expect(await findAccessFaults(page)).toEqual([]);
    await button(page, /^Updates/).click();
    await row(page, 'Finding 20').click();
    await expectOpen(page, 'Finding 20');
    await button(page, 'Profile').click();
    await row(page, 'Signed-in devices').click();
    await expectOpen(page, 'Signed-in devices');
  });

  await test.step('a shop opens between list and map, and its booking has the window', async () => {
    await openTab(page, 'Shops');
    await row(page, shop.addressText).click();
    await expectOpen(page, shop.addressText);
    const pane = await page.getByRole('main').boundingBox();
    const pin = control(page, 'button', shop.name);
    await expect(pin).toBeInViewport();
    await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(pane.x + pane.width);
    await button(page, 'Book repair').click();
    await expect(page.getByRole('tablist')).toBeHidden();
    await page.goBack();
    await expectOpen(page, shop.addressText);
  });
});

test('a visitor has the top bar, and a shop’s link opens it beside the list', async ({
  given,
  open,
}) => {
  const shop = await given.shop();
  const page = await open(null, { path: `shops/${shop.id}`, viewport: WIDE });
  await expectOpen(page, shop.name);
  expect(await findAccessFaults(page)).toEqual([]);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(row(page, shop.name)).toBeHidden();
});
