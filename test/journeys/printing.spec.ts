import { readFile } from 'node:fs/promises';
import { QR_OPTIONS, qrShape, tagPath } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { encode } from 'uqr';
import { expect, test } from '../support/fixtures';
import { button, control, download, field, shown } from '../support/steps';

const TERMS = 'Devices left for 90 days may be recycled.';
const ROLL_POINTS = 227;

/** The tests' browser has no PDF viewer, so it saves the file. */
async function printed(page: Page, label: string | RegExp) {
  const file = await download(page, label);
  const pdf = await getDocumentProxy(new Uint8Array(await readFile(await file.path())));
  const { text } = await extractText(pdf, { mergePages: true });
  return { text, width: Math.round((await pdf.getPage(1)).view[2]) };
}

async function scanByKeys(page: Page, code: string) {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}

/** Gives the page a camera that films a QR code. */
const holdUp = (page: Page, code: string) =>
  page.evaluate(
    ({ side, path }) => {
      window.view ??= Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      navigator.mediaDevices.getUserMedia = async () => (window.film = window.view.captureStream());
      const pen = window.view.getContext('2d');
      clearInterval(window.filming);
      window.filming = setInterval(() => {
        pen.reset();
        pen.fillStyle = '#ddd';
        pen.fillRect(0, 0, 640, 480);
        pen.setTransform(
          new DOMMatrix()
            .translate(210, 80)
            .rotate(12)
            .scale(260 / side),
        );
        pen.fillStyle = '#222';
        pen.fill(new Path2D(path));
      }, 100);
    },
    qrShape(encode(code, QR_OPTIONS)),
  );

test('a shop prints its poster, a slip with its terms, a tag and a receipt', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id, reference } = await given.repair({ customer, shop, status: 'diagnosing' });
  const page = await open(shop.owner, { path: 'shop' });

  expect((await printed(page, /^Print a poster/)).text).toContain('Scan to book a repair');
  await control(page, 'checkbox', '80 mm roll').click();
  await button(page, /^Terms/).click();
  await field(page, 'Your terms').fill(TERMS);
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(`^Terms ${TERMS}`))).toBeVisible();

  await page.goto(`./repairs/${id}`);
  await button(page, 'Print').click();
  expect(await printed(page, 'Print slip')).toEqual({
    text: expect.stringContaining(TERMS),
    width: ROLL_POINTS,
  });
  await expect(shown(page, 'Saved as a PDF. Open it to print.')).toBeVisible();
  expect((await printed(page, 'Print tag')).text).toContain(reference);
  await button(page, 'Close').click();

  const lines = [{ kind: 'labour', description: 'Fitting', amountMinor: 4000 }];
  await shop.owner.post(`/repairs/${id}/status`, { to: 'ready', outcome: 'repaired', lines });
  await shop.owner.post(`/repairs/${id}/status`, { to: 'collected' });
  for (const label of ['Print receipt', 'Save receipt']) {
    expect((await printed(page, label)).text).toContain('Receipt no. 1');
  }
});

test('a tag opens its repair by scanner, camera or link, and other codes say why not', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/404/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const [first, second, theirs] = [
    await given.repair({ customer, shop, status: 'checked_in' }),
    await given.repair({ customer, shop, status: 'repairing' }),
    await given.repair({ customer, shop: await given.shop(), status: 'checked_in' }),
  ];
  const tagOf = ({ reference }) => stack.origin + tagPath(reference);
  const page = await open(shop.owner, { path: `tags/${theirs.reference}` });
  const expectOpen = async ({ id, reference }) => {
    await expect(page).toHaveURL(new RegExp(`repairs/${id}$`));
    await expect(control(page, 'heading', reference)).toBeVisible();
  };
  await expect(shown(page, /It may be another shop’s/)).toBeVisible();

  await scanByKeys(page, '4006381333931');
  await expect(shown(page, /isn’t a Mendlane tag/)).toBeVisible();
  await scanByKeys(page, tagOf(first));
  await expectOpen(first);

  await field(page, 'Message the customer').fill('Half a thought');
  await scanByKeys(page, tagOf(theirs));
  await expect(shown(page, /It may be another shop’s/)).toBeVisible();
  await expect(field(page, 'Message the customer')).toHaveValue('Half a thought');
  expect((await customer.get(`/repairs/${first.id}/messages`)).items).toEqual([]);

  // A scanner set for a US keyboard, on a computer with a Russian one.
  await page.evaluate((text) => {
    const signs = { ':': 'Semicolon', '/': 'Slash', '-': 'Minus', '.': 'Period' };
    const press = (keys) => document.body.dispatchEvent(new KeyboardEvent('keydown', keys));
    for (const each of text) {
      const code = signs[each] ?? `${/\d/.test(each) ? 'Digit' : 'Key'}${each.toUpperCase()}`;
      press({ code, key: 'ж', shiftKey: /[A-Z:]/.test(each) });
    }
    press({ code: 'Enter', key: 'Enter' });
  }, tagOf(second));
  await expectOpen(second);

  await page.goto('./in-progress');
  await holdUp(page, 'WIFI:S:Shop;;');
  await button(page, 'Scan a tag').click();
  await expect(shown(page, /isn’t a Mendlane tag/)).toBeVisible();
  await holdUp(page, tagOf(theirs));
  await expect(shown(page, /It may be another shop’s/)).toBeVisible();
  await holdUp(page, tagOf(first));
  await expectOpen(first);
  await expect.poll(() => page.evaluate(() => window.film.active)).toBe(false);
});
