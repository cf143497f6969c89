import { zodResolver } from '@hookform/resolvers/zod';
import { countCharacters, LIMITS, newAddendumSchema, newStaffNoteSchema } from '@mendlane/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addAddendum, addStaffNote } from '@/api/repairs';
import { useRepairChange } from '@/hooks/repairs/useRepairs';
import { haptics } from '@/platform/haptics';
import { newId } from '@/platform/ids';

const KINDS = {
  staffNote: { schema: newStaffNoteSchema.pick({ body: true }), send: addStaffNote },
  addendum: { schema: newAddendumSchema.pick({ body: true }), send: addAddendum },
};

/** A note being written on a repair, with the props for its field and its sheet. */
export function useNoteForm(kind: keyof typeof KINDS, repairId: string, onAdded: () => void) {
  const { t } = useTranslation();
  const { schema, send } = KINDS[kind];
  const { mutateAsync, variables, isPending, error } = useRepairChange(repairId, send);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { body: '' },
  });
  const typed = useWatch({ control, name: 'body' });
  const used = countCharacters(typed);
  const aside = t('common.counter', { used, limit: LIMITS.messageChars });
  // The same words keep their id, so a try whose answer was lost is not added twice.
  const add = (body: string) =>
    mutateAsync(variables?.body === body ? variables : { id: newId(), body });
  const onConfirm = handleSubmit(({ body }) => add(body).then(onAdded, haptics.failure));
  return {
    typed,
    field: { control, name: 'body', multiline: true, aside } as const,
    sheet: { holdsInput: used > 0, request: { isPending, error }, onConfirm },
  };
}
