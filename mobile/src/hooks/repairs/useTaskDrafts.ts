import { useServices } from '@context/ServicesContext';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formDraftSchema, useDraftBase, useDraftId, useFormDraft } from '@/hooks/useFormDraft';
import { joinTyped, type ReadTyped } from '@/lib/repairs/typedWords';
import { formDraftKey } from '@/offline/drafts';

const nameOf = (repairId: string, task: string) => `repair.${repairId}.${task}`;

/** The draft of a sheet about a repair. Until it is sent or given up, the repair shows it. */
export const useTaskDraft = <Values extends FieldValues, Output>(
  repairId: string,
  task: string,
  form: UseFormReturn<Values, unknown, Output>,
  readTyped: ReadTyped,
  base?: unknown,
) => useFormDraft(nameOf(repairId, task), form, { readTyped, base });

export const useTaskDraftBase = <Saved>(
  repairId: string,
  task: string,
  schema: z.ZodType<Saved, Saved>,
  now: Saved,
) => useDraftBase(nameOf(repairId, task), schema, now);

export const useTaskDraftId = (repairId: string, task: string) =>
  useDraftId(nameOf(repairId, task));

/** What was typed into a repair's sheets that were taken away before they were sent. */
export function useTaskDrafts(repairId: string) {
  const { settings } = useServices();
  const prefix = formDraftKey(nameOf(repairId, ''));
  const ofRepair = (values: Record<string, unknown>) =>
    Object.fromEntries(Object.entries(values).filter(([key]) => key.startsWith(prefix)));
  const stored = useStore(
    settings.store,
    useShallow(({ values }) => ofRepair(values)),
  );
  const open = useStore(settings.unsaved, useShallow(ofRepair));

  return Object.entries(stored).flatMap(([key, draft]) => {
    const text = open[key] ? '' : joinTyped(formDraftSchema.safeParse(draft).data?.words);
    const drop = () => void settings.set(key, undefined);
    return text ? { task: key.slice(prefix.length), text, drop } : [];
  });
}
