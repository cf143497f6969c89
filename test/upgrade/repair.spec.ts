import { createApiClient } from '../../dev/api-client';
import { setClock } from '../support/clock';
import { test as base, expect } from '../support/fixtures';
import { startTestPostgres } from '../support/postgres';
import { startStack } from '../support/stack';
import { shown } from '../support/steps';
import { expectRecordInHistory, takeRepairToPickup } from '../support/whole-repair';
import { RELEASES } from './support/releases';

// The oldest goes through every migration.
const [{ version, facts, answers, restoreInto }] = RELEASES;

const test = base.extend({
  stack: [
    async ({}, use) => {
      setClock(new Date(facts.stoppedAt));
      const database = await startTestPostgres();
      await restoreInto(database.url);
      const stack = await startStack();
      await stack.stopServer();
      await stack.addServer({
        port: Number(new URL(stack.origin).port),
        databaseUrl: database.url,
        authSecret: facts.authSecret,
      });
      await use(stack);
      await stack.destroy();
      await database.destroy();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  emptyStack: ({}, use) => use(undefined),
});

test(`a repair runs from booking to record on the database of ${version}`, async ({
  open,
  stack,
}) => {
  const signedIn = (token: string): any => ({ token, ...createApiClient(stack, token) });
  const record = answers.find(({ url }) => url === `/repairs/${facts.recordId}`).body;
  const staff = await open(signedIn(facts.tokens.owner));
  const customer = await open(signedIn(facts.tokens.customer), { path: `repairs/${record.id}` });

  await test.step('an old record reads as before', async () => {
    await expect(shown(customer, record.issue)).toBeVisible();
    await expect(shown(customer, record.addenda[0].body)).toBeVisible();
  });

  await customer.goto(`./shops/${record.shopId}`);
  await takeRepairToPickup({ customer, staff });
  await customer.goto('./');
  await expectRecordInHistory(customer);
});
