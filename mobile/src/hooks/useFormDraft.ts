import { useServices } from '@context/ServicesContext';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { differences, isEqual, pick, type Parts } from '@/lib/objects';
import { tolerant } from '@/lib/tolerant';
import { formDraftKey } from '@/offline/drafts';
import { newId } from '@/platform/ids';
import { useStoredSetting } from './useStoredSetting';

export const formDraftSchema = z
  .object({
    /** New at each edit. Sent with the form, it lets the server know a repeat. */
    id: z.string(),
    /** The fields that were changed. */
    values: z.record(z.string(), z.unknown()),
    words: z.array(z.string().nullish()).optional(),
    base: z.unknown().optional(),
  })
  .optional();
export type FormDraft = NonNullable<z.infer<typeof formDraftSchema>>;

interface Extras {
  /** What was typed, to be shown where the form itself is not. */
  readTyped?: () => FormDraft['words'];
  /** What the form edits, as it stood at the start. See `useDraftBase`. */
  base?: unknown;
}

/** A copy, since a form changes its values in place. */
const snapshot = (values: FieldValues): Parts =>
  JSON.parse(
    JSON.stringify(values, (_, value: unknown) => (Number.isNaN(value) ? undefined : value)),
  ) as Parts;

const useStoredForm = (name: string) =>
  useStoredSetting(formDraftKey(name), formDraftSchema, undefined);

/**
 * Stores what is typed into a form and puts it back the next time, whatever took the form away: an
 * ended session, a closed repair, an update or a restart. Call `drop` once it is sent or given up.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  name: string,
  form: UseFormReturn<Values, unknown, Output>,
  { readTyped, base }: Extras = {},
) {
  const { settings } = useServices();
  const [draft, store, loaded] = useStoredForm(name);
  const [resumed] = useState(draft !== undefined);
  const { subscribe, getValues, reset } = form;

  const restore = useEffectEvent(() => {
    if (draft) reset({ ...getValues(), ...draft.values }, { keepDefaultValues: true });
  });
  const keep = useEffectEvent((typed: Parts, defaults: Parts) => {
    const changed = differences(typed, defaults).filter(
      (field) => typed[field] !== undefined && (typed[field] ?? '') !== (defaults[field] ?? ''),
    );
    const values = pick(typed, changed);
    const stored = formDraftSchema.safeParse(settings.store.getState().values[formDraftKey(name)]);
    if (isEqual(values, stored.data?.values ?? {})) return;
    store(changed.length > 0 ? { id: newId(), values, words: readTyped?.(), base } : undefined);
  });

  useEffect(() => {
    if (!loaded) return undefined;
    restore();
    settings.unsaved.setState({ [formDraftKey(name)]: 'open' });
    const stop = subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) =>
        keep(snapshot(values), snapshot(defaultValues ?? {})),
    });
    return () => {
      stop();
      settings.unsaved.setState({ [formDraftKey(name)]: undefined });
    };
  }, [loaded, name, settings, subscribe]);

  const drop = () => store(undefined);
  return {
    id: draft?.id,
    /** The form opened with changes from an earlier visit, and still has some. */
    resumed: resumed && draft !== undefined,
    drop,
    /** For a sheet, whose draft goes whenever its writer closes it. */
    closing: (onClose: () => void) => () => {
      drop();
      onClose();
    },
  };
}

/** The same for choices that no form field holds. */
export function useChoicesDraft<Values extends Parts>(
  name: string,
  schema: z.ZodType<Values>,
  base: unknown,
) {
  const [draft, store] = useStoredForm(name);
  const [resumed] = useState(draft !== undefined);
  return {
    values: schema.safeParse(draft?.values).data,
    resumed: resumed && draft !== undefined,
    set: (values: Values) => store({ id: newId(), values, base }),
    drop: () => store(undefined),
  };
}

/** What a form's draft was begun from, so that saving it much later still undoes nothing. */
export function useDraftBase<Saved>(name: string, schema: z.ZodType<Saved, Saved>, now: Saved) {
  const [draft] = useStoredForm(name);
  return tolerant(schema).safeParse(draft?.base).data ?? now;
}

const idSchema = z.object({ id: z.string() });

/**
 * The id of what a form creates. Given as the draft's `base`, it outlasts a restart, so a try
 * whose answer was lost is not stored twice.
 */
export function useDraftId(name: string): string {
  const [fresh] = useState(newId);
  const [{ id }] = useState(useDraftBase(name, idSchema, { id: fresh }));
  return id;
}
