import { zodResolver } from '@hookform/resolvers/zod';
import { countCharacters, LIMITS, newAddendumSchema, newStaffNoteSchema } from '@mendlane/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addAddendum, addStaffNote } from '@/api/repairs';
import { useRepairChange } from '@/hooks/repairs/useRepairChange';
import { useTaskDraft } from '@/hooks/repairs/useTaskDrafts';
import { haptics } from '@/platform/haptics';
import { newId } from '@/platform/ids';

const KINDS = {
  note: { schema: newStaffNoteSchema.pick({ body: true }), send: addStaffNote },
  addendum: { schema: newAddendumSchema.pick({ body: true }), send: addAddendum },
};

interface Options {
  /** What the field starts with. */
  text?: string;
  onAdded: () => void;
  onClose: () => void;
}

/** A note being written on a repair, with the props for its field and its sheet. */
export function useNoteForm(kind: keyof typeof KINDS, repairId: string, options: Options) {
  const { text = '', onAdded, onClose } = options;
  const { t } = useTranslation();
  const { schema, send } = KINDS[kind];
  const { mutateAsync, variables, isPending, error } = useRepairChange(repairId, send);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { body: text },
  });
  const { control, handleSubmit, getValues } = form;
  const draft = useTaskDraft(repairId, kind, form, () => [getValues('body')]);
  const typed = useWatch({ control, name: 'body' });
  const used = countCharacters(typed);
  const aside = t('common.counter', { used, limit: LIMITS.messageChars });
  // The same words keep their id, so a try whose answer was lost is not added twice.
  const add = (body: string) =>
    mutateAsync(variables?.body === body ? variables : { id: draft.id ?? newId(), body });
  const onConfirm = handleSubmit(({ body }) =>
    add(body).then(draft.closing(onAdded), haptics.failure),
  );
  return {
    typed,
    field: { control, name: 'body', multiline: true, aside } as const,
    sheet: {
      holdsInput: used > 0,
      request: { isPending, error },
      onConfirm,
      onClose: draft.closing(onClose),
    },
  };
}
