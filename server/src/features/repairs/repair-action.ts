import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { withLockedRepair, type LockedRepair } from './locked-repair';
import { readRepairJson } from './queries';

type Act<Input, Result> = (locked: LockedRepair, input: Input) => Promise<Result>;

const underLocks =
  <Input, Result>(act: Act<Input, Result>) =>
  (services: Services, caller: Caller, id: string, input: Input) =>
    withLockedRepair(services, caller, id, (locked) => act(locked, input));

/** A write that answers with the repair as it then stands. */
export const repairChange = <Input>(change: Act<Input, void>) =>
  underLocks(async (locked, input: Input) => {
    await change(locked, input);
    return readRepairJson(locked.trx, locked.repair);
  });

/** The same, for a write that gives false when it is a repeat. */
export const repairAddition = <Input>(add: Act<Input, boolean>) =>
  underLocks(async (locked, input: Input) => ({
    created: await add(locked, input),
    json: await readRepairJson(locked.trx, locked.repair),
  }));
