import { accountCases } from './account';
import { benchCases } from './bench';
import { billCases } from './bill';
import { deviceCases } from './devices';
import { discoveryCases } from './discovery';
import { priceCases } from './prices';
import { recordCases } from './records';
import { removalCases } from './removals';
import { repairCases } from './repairs';
import { reviewCases } from './reviews';
import { shopCases } from './shop';
import { systemCases } from './system';
import { teamCases } from './team';
import { walkInCases } from './walk-ins';
import type { RouteCases } from './case';

export type { RouteCase } from './case';

/** One entry for each route. The access and log tests fail on a route that has none. */
export const ROUTE_CASES: RouteCases = {
  ...systemCases,
  ...accountCases,
  ...discoveryCases,
  ...shopCases,
  ...priceCases,
  ...teamCases,
  ...deviceCases,
  ...repairCases,
  ...billCases,
  ...benchCases,
  ...recordCases,
  ...reviewCases,
  ...walkInCases,
  // Cases run in order on one scene, so those that take something away come last.
  ...removalCases,
};
