import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export type Row = (string | number)[];

export const readTsv = (modules: string, file: string): string[][] =>
  readFileSync(join(modules, file), 'utf8')
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t'));

export const readModule = (modules: string, file: string): unknown =>
  createRequire(import.meta.url)(join(modules, file));

/** About 100 m, which is finer than any town's or postcode's centre is known. */
export const roundDegrees = (degrees: number): number => Number(degrees.toFixed(3));
