import type { Feed, Repair, Status } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { createApiClient } from '../../dev/api-client';
import { expect, test } from '../support/fixtures';
import {
  button,
  confirmSheet,
  control,
  field,
  makeMove,
  openTab,
  shown,
  signIn,
} from '../support/steps';

const TECHNICIAN = { name: 'Priya Nair', email: 'priya@mendlane.test' };

async function openJob(page: Page, { reference }: Repair) {
  await page.goto('in-progress');
  await control(page, 'searchbox', /^Reference/).fill(reference.toLowerCase());
  await button(page, new RegExp(reference)).click();
}

test('an owner and an invited technician run the day', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  test.slow();
  browserErrors.allow(/status of (403|409) .*\/repairs/);
  const [maya, shop] = await Promise.all([given.customer(), given.shop()]);
  const job = (status: Status, model: string) =>
    given.repair({ customer: maya, shop, status, device: { model } });
  const asMayaSees = ({ id }: Repair) => maya.get<Repair>(`/repairs/${id}`);
  const noShow = await job('accepted', 'Yoga 7');
  const tooDear = await job('checked_in', 'Legion 5');
  const puzzling = await job('diagnosing', 'IdeaPad 3');
  const owner = await open(shop.owner, { path: 'shop' });
  const tech = await open();

  await test.step('the technician is invited and joins', async () => {
    await button(owner, /^Team/).click();
    await button(owner, 'Invite a technician').click();
    await field(owner, 'E-mail address').fill(' Priya@Mendlane.test');
    await confirmSheet(owner, 'Send invite');

    await signIn(tech, stack, TECHNICIAN.email);
    await field(tech, 'Your name').fill(TECHNICIAN.name);
    await button(tech, `Join ${shop.name}`).click();
    await openTab(tech, 'In progress');
    await expect(button(tech, /ML-/)).toHaveText([/Yoga/, /Legion/, /IdeaPad/]);
  });

  await test.step('both accept one request, and the slower is told who was first', async () => {
    await Promise.all([owner.goto('queue'), openTab(tech, 'Queue')]);
    const request = await job('submitted', 'ThinkPad X1');
    for (const page of [owner, tech]) {
      await button(page, 'Accept').click();
      await control(page, 'radio', /^[A-Z][a-z]+day/)
        .last()
        .click();
      await control(page, 'radio', page === owner ? /^9:30\sAM/ : /^10:30\sAM/).click();
    }
    // The owner's call is already on its way when the technician's overtakes it.
    await owner.route(
      '**/status',
      (call) => confirmSheet(tech, 'Accept').then(() => call.continue()),
      { times: 1 },
    );
    const answer = owner.waitForResponse('**/status');
    await owner.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();

    expect((await answer).status()).toBe(409);
    await expect(owner.getByRole('dialog')).toContainText(/Priya Nair got there first.*10:30/);
    await confirmSheet(owner, 'Got it');
    expect((await asMayaSees(request)).events).toMatchObject([
      { to: 'submitted' },
      { to: 'accepted', byName: TECHNICIAN.name },
    ]);
  });

  await test.step('a no-show is cancelled', async () => {
    await openJob(owner, noShow);
    await button(owner, 'Cancel booking').click();
    await control(owner, 'checkbox', 'No-show').click();
    await confirmSheet(owner, 'Cancel booking');

    await openTab(tech, 'In progress');
    await expect(button(tech, /ML-/)).toHaveText([/ThinkPad/, /Legion/, /IdeaPad/]);
    expect((await asMayaSees(noShow)).events.at(-1)).toMatchObject({
      to: 'cancelled',
      note: expect.stringContaining('We didn’t see you'),
    });
  });

  const customer = await open(maya, { path: `repairs/${tooDear.id}` });

  await test.step('a device goes home unrepaired after a declined estimate', async () => {
    await openJob(tech, tooDear);
    await makeMove(tech, 'Diagnose', { 'Price estimate (USD)': '420' });
    await makeMove(customer, 'Decline');
    await expect(shown(tech, '$420.00 estimate declined')).toBeVisible();
    await button(tech, 'Mark ready').click();
    await control(tech, 'radio', 'Estimate declined').check();
    await confirmSheet(tech, 'Mark ready');

    const { pickupCode = '' } = await asMayaSees(tooDear);
    await expect(customer.getByRole('main')).toContainText(pickupCode.split('').join(' '));
    await openJob(owner, tooDear);
    await makeMove(owner, 'Mark collected', { 'Pickup code': pickupCode });
    await expect(shown(customer, 'No bill recorded')).toBeVisible();
    expect(await asMayaSees(tooDear)).toMatchObject({
      status: 'collected',
      outcome: 'estimate_declined',
      totalMinor: null,
      warrantyUntil: null,
      pickupCodeChecked: true,
    });
  });

  await test.step('a question is answered by phone', async () => {
    await Promise.all([openJob(tech, puzzling), customer.goto(`repairs/${puzzling.id}`)]);
    await makeMove(tech, 'Ask for info', { 'Your question': 'May we wipe the drive?' });
    await expect(shown(customer, 'The shop needs your answer')).toBeVisible();

    await button(tech, 'Record an answer').click();
    await field(tech, 'What happened').fill('She rang: yes, it is backed up.');
    await confirmSheet(tech, 'Save');
    await makeMove(tech, 'Start repair');
    await expect(shown(customer, 'She rang: yes, it is backed up.')).toBeVisible();
    await expect(shown(customer, 'Answer recorded by staff')).toBeVisible();
    await expect(shown(customer, 'The shop needs your answer')).toBeHidden();
  });

  await test.step('the removed technician is refused at once, and their work keeps their name', async () => {
    const session = await tech.evaluate<string>('localStorage["mendlane.session"]');
    const asTech = createApiClient(stack, JSON.parse(session).token);
    await owner.goto('team');
    await button(owner, new RegExp(`^${TECHNICIAN.name}`)).click();
    await button(owner, /^Remove from team/).click();
    const { since } = await asTech.get<Feed>('/repairs');
    const held = asTech.send('GET', `/repairs?since=${since}&wait=25`);
    const heldByApp = tech.waitForResponse(
      (answer) => answer.url().includes('wait=25') && !answer.ok(),
    );
    await confirmSheet(owner, 'Remove');

    const next = await asTech.send('POST', `/repairs/${puzzling.id}/status`, { to: 'ready' });
    expect(next.status).toBe(404);
    expect(await held).toMatchObject({ status: 403, body: { error: { code: 'left_shop' } } });
    expect((await heldByApp).status()).toBe(403);
    await expect(shown(tech, 'You’re no longer on the team')).toBeVisible();
    await expect(tech.getByText(/IdeaPad|Maya Chen/)).toHaveCount(0);
    expect((await asMayaSees(puzzling)).events.at(-1)).toMatchObject({
      to: 'repairing',
      byName: TECHNICIAN.name,
    });
  });
});
