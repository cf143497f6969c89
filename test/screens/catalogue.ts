import type { Scene } from './scene';
import { ACCOUNT } from './scenes/account';
import { BENCH } from './scenes/bench';
import { BOOKING } from './scenes/booking';
import { CONNECTION } from './scenes/connection';
import { DISCOVERY } from './scenes/discovery';
import { ENTRY } from './scenes/entry';
import { HISTORY } from './scenes/history';
import { OWN_SHOP } from './scenes/own-shop';
import { PRICES } from './scenes/prices';
import { REPAIRS } from './scenes/repairs';
import { REPORTS } from './scenes/reports';
import { REVIEWS } from './scenes/reviews';
import { TEAM } from './scenes/team';
import { UNSUBSCRIBE } from './scenes/unsubscribe';
import { VISITOR } from './scenes/visitor';
import { WALK_INS } from './scenes/walk-ins';

/** Every screen of the app, each with its sheets. */
export const SCENES: Scene[] = [
  ...VISITOR,
  ...ENTRY,
  ...DISCOVERY,
  ...BOOKING,
  ...REPAIRS,
  ...HISTORY,
  ...REVIEWS,
  ...BENCH,
  ...WALK_INS,
  ...OWN_SHOP,
  ...PRICES,
  ...REPORTS,
  ...TEAM,
  ...ACCOUNT,
  ...UNSUBSCRIBE,
  ...CONNECTION,
];
