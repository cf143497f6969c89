import { expect, test } from '../support/fixtures';
import {
  attachPhoto,
  button,
  chooseRole,
  confirmSheet,
  control,
  enterEmailAndCode,
  enterLaptop,
  expectSignedOut,
  field,
  shown,
} from '../support/steps';

const ISSUE = 'It will not charge from either port.';

test('a visitor’s booking lasts through reloads and wrong addresses, and is sent once', async ({
  given,
  open,
  stack,
}) => {
  const shop = await given.shop();
  await given.shop({ name: 'Not Yet Approved', approved: false });
  const page = await open(null, { geolocation: { latitude: 40.7282, longitude: -73.9857 } });
  const shopCard = button(page, /Copper Trace Repair/).last();
  await expect(shopCard).toBeVisible();
  await expect(page.getByText('Not Yet Approved')).toHaveCount(0);
  await shopCard.click();
  await enterLaptop(page);
  await field(page, 'Describe the problem').fill(ISSUE);
  await attachPhoto(page);
  await button(page, 'Next').click();
  await button(page, 'Submit').click();

  await test.step('a mistyped address', async () => {
    await field(page, 'E-mail address').fill('ada@exmaple.com');
    await button(page, 'Send code').click();
    await expect(page).toHaveURL(/sign-in\/code$/);
    await page.reload();
    await expect(field(page, 'One-time code')).toBeFocused();
    await button(page, 'Use another e-mail address').click();
  });

  await test.step('a business’s address', async () => {
    await enterEmailAndCode(page, stack, shop.owner.user.email);
    await expect(shown(page, 'A business account can’t book')).toBeVisible();
    await button(page, 'Use another e-mail address').click();
  });

  await enterEmailAndCode(page, stack, 'ada@example.com');
  await expect(page).toHaveURL(/start$/);
  await page.reload();
  await expect(shown(page, 'Your request to Copper Trace Repair is ready to send')).toBeVisible();
  await chooseRole(page, 'customer', 'Ada Okafor');
  await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
  expect(await stack.sql('select issue, cardinality(photo_paths) as photos from repairs')).toEqual([
    { issue: ISSUE, photos: 1 },
  ]);

  await test.step('the next visitor finds nothing of it', async () => {
    for (const step of ['Back', 'Profile', 'Sign out']) await button(page, step).click();
    await confirmSheet(page, 'Sign out');
    await expectSignedOut(page);
    await shopCard.click();
    await button(page, 'Book repair').click();
    await expect(field(page, 'Model')).toBeEmpty();
    await expect(page.getByText('XPS 13')).toHaveCount(0);
  });
});

test('a shop’s link opens on a lapsed session, and stays readable while the server is away', async ({
  given,
  open,
  stack,
  breakServer,
  browserErrors,
}) => {
  browserErrors.allow(/status of 401/);
  const name = '</script> Bits & "Bobs"';
  const [customer, shop] = [await given.customer(), await given.shop({ name })];
  const page = await open(customer, { path: '../robots.txt' });
  await stack.sql('delete from sessions');
  await page.goto(`./shops/${shop.id}`);
  await expect(page.getByText('Your session has ended')).toBeAttached();
  await expect(control(page, 'heading', name)).toBeVisible();
  await expect(page).toHaveTitle(`${name} · Mendlane`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', name);
  const data = await page.locator('script[type="application/ld+json"]').textContent();
  expect(JSON.parse(data ?? '')).toMatchObject({ name });

  const server = await breakServer(page, 'absent');
  await button(page, 'Back').click();
  await shown(page, 'Open now').click();
  await expect(shown(page, /isn’t answering/).first()).toBeVisible();
  // The card is below the fold, and a list that is still scrolling takes no tap.
  await shown(page, name).hover();
  await shown(page, name).click();
  await expect(page).toHaveURL(new RegExp(shop.id));
  await page.reload();
  await expect(control(page, 'heading', name)).toBeVisible();
  await expect(shown(page, /isn’t answering/).first()).toBeVisible();
  await server.mend();
  await expect(shown(page, /isn’t answering/)).toHaveCount(0, { timeout: 15_000 });
});
