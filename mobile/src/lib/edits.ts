import { differences, isEqual, pick, type Parts } from './objects';

/** How something that is edited on two devices is put together again. */
export interface EditRules<Saved> {
  /** The parts that can be changed apart from one another. Left out, each field is one. */
  parts?: { split: (saved: Saved) => Parts; join: (parts: Parts) => Saved };
  /** The other fields that must be sent when this one is. */
  sentWith?: (field: string) => readonly string[];
  describe: (part: string, saved: Saved) => { label: string; value: string | null };
}

export interface Edit<Saved> {
  /** As it stood when the editing began. */
  base: Saved;
  mine: Saved;
}

export type Change<Saved> = Partial<Saved> & { expected: Partial<Saved> };

const partsOf = <Saved extends Parts>({ parts }: EditRules<Saved>) =>
  parts ?? { split: (saved: Saved): Parts => saved, join: (fields: Parts) => fields as Saved };

/** The fields that an edit changed, each with the value that it replaces. Null if there are none. */
export function changeOf<Saved extends Parts>(
  rules: EditRules<Saved>,
  { base, mine }: Edit<Saved>,
): Change<Saved> | null {
  const { split, join } = partsOf(rules);
  // Joining puts lists in one order.
  const changed = differences(join(split(base)), join(split(mine)));
  const sent = changed.flatMap((field) => [field, ...(rules.sentWith?.(field) ?? [])]);
  return sent.length > 0 ? { ...pick(mine, sent), expected: pick(base, sent) } : null;
}

/** The parts that were changed both here and elsewhere, to different values. */
export function conflictsOf<Saved extends Parts>(
  rules: EditRules<Saved>,
  { base, mine }: Edit<Saved>,
  theirs: Saved,
): string[] {
  const { split } = partsOf(rules);
  const [was, here, there] = [split(base), split(mine), split(theirs)];
  return differences(was, here).filter(
    (part) => !isEqual(there[part], was[part]) && !isEqual(there[part], here[part]),
  );
}

/** Makes the same edit on top of what was saved elsewhere, but for the parts that are given up. */
export function rebase<Saved extends Parts>(
  rules: EditRules<Saved>,
  { base, mine }: Edit<Saved>,
  theirs: Saved,
  givenUp: string[] = [],
): Edit<Saved> {
  const { split, join } = partsOf(rules);
  const kept = differences(split(base), split(mine)).filter((part) => !givenUp.includes(part));
  return { base: theirs, mine: join({ ...split(theirs), ...pick(split(mine), kept) }) };
}
