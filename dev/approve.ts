import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline/promises';
import { program } from 'commander';
import { Problem, runCommand } from '../scripts/terminal';
import { approveShop, listPendingShops, type PendingShop } from './approval';
import { DATABASE_DIR, findHolder, holdDataFolder } from './data-folder';
import { startEmbeddedPostgres } from './embedded-postgres';

const { args } = program
  .name('npm run approve --')
  .description('Lists the local run’s pending shops and approves one.')
  .argument('[shop...]', 'its number in the list, its id, or part of its name')
  .parse();

async function ask(shops: PendingShop[]) {
  console.log('Waiting for approval:');
  shops.forEach(({ name, address }, index) => console.log(`  ${index + 1}. ${name}, ${address}`));
  if (!process.stdin.isTTY) {
    console.log('\nApprove one with: npm run approve -- NUMBER-OR-NAME');
    return '';
  }
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  // Ctrl+C and Ctrl+D reject the question, and mean none.
  const answer = await terminal.question('\nApprove which? (Enter for none) ').catch(() => '');
  terminal.close();
  return answer;
}

function pick(shops: PendingShop[], choice: string): PendingShop {
  const wanted = choice.toLowerCase();
  const exact = shops.filter(({ id, name }, index) =>
    [String(index + 1), id, name.toLowerCase()].includes(wanted),
  );
  const partial = shops.filter(({ name }) => name.toLowerCase().includes(wanted));
  const [shop, another] = exact.length > 0 ? exact : partial;
  if (!shop) throw new Problem(`No pending shop matches “${choice}”.`);
  if (another) throw new Problem(`More than one pending shop matches “${choice}”. Use its number.`);
  return shop;
}

async function approveOne(databaseUrl: string) {
  const shops = await listPendingShops(databaseUrl);
  if (shops.length === 0 && args.length === 0) {
    console.log('No shop is waiting for approval.');
    return;
  }
  const choice = (args.join(' ') || (await ask(shops))).trim();
  if (!choice) return;
  const shop = pick(shops, choice);
  await approveShop(databaseUrl, shop.id);
  console.log(`Approved ${shop.name}. Customers can now find it.`);
}

await runCommand(async () => {
  const runningUrl = findHolder()?.databaseUrl;
  if (runningUrl) return approveOne(runningUrl);

  await holdDataFolder();
  if (!existsSync(DATABASE_DIR))
    throw new Problem('There are no shops yet. Run `npm start` first.');
  const database = await startEmbeddedPostgres({ dataDir: DATABASE_DIR });
  await approveOne(database.url).finally(database.stop);
});
