import { useServices } from '@context/ServicesContext';
import { useAccountData } from '@context/SessionContext';
import { isBlank, newMessageSchema } from '@mendlane/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import {
  draftPhotos,
  messageDraftSchema,
  NO_DRAFT,
  withMorePhotos,
  withPhotos,
  withTakenBack,
  type MessageDraft,
} from '@/lib/repairs/messageDraft';
import { messageDraftKey } from '@/offline/drafts';
import { newId } from '@/platform/ids';
import { usePreparingPhotos } from './usePhotoPicker';

/** What is being written in a repair's thread. It stays stored until the outbox has it safe. */
export function useMessageDraft(repairId: string) {
  const key = messageDraftKey(repairId);
  const { settings, session } = useServices();
  const { outbox, replica } = useAccountData();
  const [stored, store] = useStoredSetting(key, messageDraftSchema, NO_DRAFT);
  const preparingPhoto = usePreparingPhotos();
  const [handedOver, setHandedOver] = useState<string>();
  const [failure, setFailure] = useState<Error | null>(null);

  const isQueued = useStore(outbox.store, ({ items }) => items.some(({ id }) => id === stored.id));
  const draft = isQueued || stored.id === handedOver ? NO_DRAFT : stored;
  const { data: message, error } = newMessageSchema.safeParse(draft);
  const canSend = message !== undefined && !preparingPhoto;

  function revise(revision: (latest: MessageDraft) => MessageDraft) {
    if (session.store.getState().data?.outbox !== outbox) return;
    store(
      revision(messageDraftSchema.catch(NO_DRAFT).parse(settings.store.getState().values[key])),
    );
  }

  function send() {
    if (!canSend) return;
    setFailure(null);
    setHandedOver(draft.id);
    const adding = withMorePhotos(message, draft.morePhotos).map((each) =>
      outbox.add({ kind: 'message', payload: { repairId, message: each } }),
    );
    Promise.all(adding).then(
      () => revise((latest) => (latest.id === draft.id ? NO_DRAFT : latest)),
      (cause: unknown) => {
        revise((latest) => (latest.id === draft.id ? latest : withTakenBack(latest, draft)));
        setHandedOver(undefined);
        setFailure(cause instanceof Error ? cause : new Error(String(cause)));
      },
    );
  }

  function edit(changesTo: (current: MessageDraft) => Partial<MessageDraft>) {
    revise((latest) => {
      const queued = outbox.store.getState().items.some(({ id }) => id === latest.id);
      const current = queued || latest.id === handedOver ? NO_DRAFT : latest;
      const writtenAfter = replica.store.getState().repairs.get(repairId)?.messageCount;
      // Changed words get a new id, or the server would take them for a repeat.
      return { ...current, ...changesTo(current), writtenAfter, id: newId() };
    });
  }

  async function takeBack(id: string) {
    const item = await outbox.takeBack(id);
    if (item?.kind !== 'message') return;
    revise((latest) => ({ ...withTakenBack(latest, item.payload.message), id: newId() }));
  }

  return {
    draft,
    failure,
    problem: isBlank(draft.body) ? undefined : error?.issues[0]?.message,
    canSend,
    send,
    takeBack,
    change: (changes: Partial<MessageDraft>) => edit(() => changes),
    addPhoto: (path: string) => edit((current) => withPhotos([...draftPhotos(current), path])),
  };
}
