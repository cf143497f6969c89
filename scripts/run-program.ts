import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import { inRoot, ROOT } from './paths';
import { Problem } from './terminal';

interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Shows the output as it comes. Otherwise it is shown only if the program fails. */
  live?: boolean;
}

export async function runProgram(
  program: string,
  args: string[],
  { cwd = ROOT, env, live = false }: RunOptions = {},
): Promise<void> {
  const PATH = [inRoot('node_modules/.bin'), process.env.PATH].join(delimiter);
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, PATH, ...env },
    stdio: live ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk: Buffer) => output.push(chunk));
  }

  const stop = () => child.kill();
  process.once('exit', stop);
  await once(child, 'close').finally(() => process.off('exit', stop));
  if (child.exitCode !== 0) {
    throw new Problem(`${Buffer.concat(output).toString()}\n${program} failed.`.trim());
  }
}
