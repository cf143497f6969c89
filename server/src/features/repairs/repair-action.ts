import type { Repair } from '@mendlane/domain';
import type { JsonText } from '../../db/json';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { withLockedRepair, type LockedRepair } from './locked-repair';
import { readRepairJsonAhead } from './queries';

type Act<Input, Result> = (locked: LockedRepair, input: Input) => Promise<Result>;

const answeredWithRepair =
  <Input, Result, Answer>(
    act: Act<Input, Result>,
    answer: (result: Result, json: JsonText<Repair>) => Answer,
  ) =>
  async (services: Services, caller: Caller, id: string, input: Input) => {
    const { result, json } = await withLockedRepair(services, caller, id, async (locked) => ({
      result: await act(locked, input),
      json: await readRepairJsonAhead(locked.trx, locked.repair),
    }));
    return answer(result, json());
  };

/** A write that answers with the repair as it then stands. */
export const repairChange = <Input>(change: Act<Input, void>) =>
  answeredWithRepair(change, (_, json) => json);

/** The same, for a write that gives false when it is a repeat. */
export const repairAddition = <Input>(add: Act<Input, boolean>) =>
  answeredWithRepair(add, (created, json) => ({ created, json }));
