import { LIMITS } from '../limits';

/** One at a shop that has closed does not count: it can be neither collected nor cancelled. */
export const isAtRepairLimit = (active: { id: string; otherSideGone?: boolean }[]): boolean =>
  active.filter(({ otherSideGone }) => !otherSideGone).length >= LIMITS.activeRepairs;
