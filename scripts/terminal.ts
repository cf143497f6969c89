/** A failure that its message explains in full, so it is shown with no stack. */
export class Problem extends Error {}

export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Problem ? `\n${error.message}` : error);
    process.exit(1);
  }
}

export const secondsSince = (start: number): string =>
  `${((performance.now() - start) / 1000).toFixed(1)} s`;

export async function withProgress<Result>(
  label: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const start = performance.now();
  process.stdout.write(`${label}… `);
  const result = await work();
  console.log(secondsSince(start));
  return result;
}
