import type { Page } from '@playwright/test';
import type { Name } from '../support/steps';
import type { Who, World } from './world';

type Steps = (page: Page, world: World) => Promise<unknown>;

/** Under /app/. */
export type Address = string | ((world: World) => string | Promise<string>);

export interface Visit {
  /** Nobody is signed in without it. */
  who?: Who;
  path: Address;
  /** The browser's position. Without it, location is not shared. */
  near?: { latitude: number; longitude: number };
}

export interface Sheet {
  name: string;
  /** What makes its button appear, or its button open it. */
  before?: Steps;
  /** The button or chip that opens it. */
  opener: Name;
  /** The buttons that lead on from that sheet to this one. */
  onward?: Name[];
  /** Closing it retraces those steps. */
  stepsBack?: true;
  /** The button that sends its content, and so can fail. */
  confirm?: string;
}

export interface Scene extends Visit {
  name: string;
  /** From the address to the screen, where the address is not enough. */
  steps?: Steps;
  /** Text that is there once the screen has its data. */
  shows: Name;
  /** Another address, and the button or tab there that leads here. */
  from?: [Address, Name];
  sheets?: Sheet[];
  /** Who sees this screen with nothing on it, and what it says then. */
  empty?: Partial<Visit> & { shows: Name };
  /** It waits for the server, so it has a loading and an error state. */
  fetches?: true;
  /** Its sheets leave an edit, which outlasts a reload and is asked about on leaving. */
  keepsDraft?: true;
  /** A passing state, which a reload does not bring back. */
  fleeting?: true;
  /** The console errors that reaching it must cause. */
  provokes?: RegExp;
}
