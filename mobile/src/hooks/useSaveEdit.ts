import { useMutation } from '@tanstack/react-query';
import { isRefusal } from '@/api/ApiError';
import { changeOf, conflictsOf, rebase, type Change, type Edit, type EditRules } from '@/lib/edits';
import { isEqual, type Parts } from '@/lib/objects';

export interface SaveHandlers<Saved> {
  onSaved: (saved: Saved) => void;
  onError: (error: Error) => void;
}

interface Options<Saved> extends SaveHandlers<Saved> {
  rules: EditRules<Saved>;
  send: (change: Change<Saved>) => Promise<Saved>;
  /** Asks the server how it stands now. */
  read: () => Promise<Saved>;
}

export interface EditConflict {
  rows: { part: string; label: string; mine: string | null; theirs: string | null }[];
  /** Saves, leaving these parts as they were saved elsewhere. */
  onSettle: (givenUp: string[]) => void;
  onClose: () => void;
}

/**
 * Sends only what an edit changed. What was saved elsewhere meanwhile is kept, and where both
 * changed the same part, `conflict` has the question for a `ConflictSheet`.
 */
export function useSaveEdit<Saved extends Parts>(options: Options<Saved>) {
  const { rules, onSaved, onError } = options;
  const { mutate, reset, data, isPending, error } = useMutation({
    mutationFn: (edit: Edit<Saved>) => saveEdit(options, edit),
    onSuccess: ({ stored, conflicts }) => {
      if (conflicts.length === 0) onSaved(stored);
    },
    onError,
  });

  const questionOf = ({ edit, stored, conflicts }: Outcome<Saved>): EditConflict => ({
    rows: conflicts.map((part) => {
      const { label, value: mine } = rules.describe(part, edit.mine);
      return { part, label, mine, theirs: rules.describe(part, stored).value };
    }),
    onSettle: (givenUp) => mutate(rebase(rules, edit, stored, givenUp)),
    onClose: reset,
  });

  return {
    save: (base: Saved, edited: Partial<Saved>) => {
      const given = Object.entries(edited).filter(([, value]) => value !== undefined);
      mutate({ base, mine: { ...base, ...Object.fromEntries(given) } });
    },
    isPending,
    error,
    isSaved: data?.conflicts.length === 0,
    conflict: data?.conflicts.length ? questionOf(data) : null,
  };
}

interface Outcome<Saved> {
  edit: Edit<Saved>;
  /** What the server now holds. */
  stored: Saved;
  conflicts: string[];
}

async function saveEdit<Saved extends Parts>(
  options: Options<Saved>,
  edit: Edit<Saved>,
): Promise<Outcome<Saved>> {
  const { rules, send, read } = options;
  const change = changeOf(rules, edit);
  try {
    return { edit, stored: change ? await send(change) : edit.base, conflicts: [] };
  } catch (error) {
    if (!isRefusal(error, 'edit_conflict')) throw error;
    const stored = await read();
    if (isEqual(stored, edit.base)) throw error;
    const conflicts = conflictsOf(rules, edit, stored);
    if (conflicts.length > 0) return { edit, stored, conflicts };
    return saveEdit(options, rebase(rules, edit, stored));
  }
}
