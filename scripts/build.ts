import { Argument, program } from 'commander';
import { buildRelease } from './release/build-release';
import { PARTS } from './release/parts';
import { runCommand } from './terminal';

const { args } = program
  .name('npm run build --')
  .description('Builds the release server and web app in dist/.')
  .addArgument(new Argument('[parts...]', 'only these').choices(PARTS.map(({ name }) => name)))
  .parse();

await runCommand(async () => {
  await buildRelease(PARTS.filter(({ name }) => args.length === 0 || args.includes(name)));
  console.log('The build is in dist/.');
});
