import { inRoot } from '../../../scripts/paths';

export const PICTURES = inRoot('test-pictures');

/** A picture is SCENE.STATE.png. In the order of the index page. */
export const STATES = [
  'full',
  'scrolled',
  'empty',
  'loading',
  'error',
  'offline',
  'dark',
  'narrow',
  'german',
  'japanese',
  'long-names',
  'large-text',
  'wide',
] as const;

export type State = (typeof STATES)[number];
