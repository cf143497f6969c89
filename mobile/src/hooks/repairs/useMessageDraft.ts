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

const holds = (messages: { id: string }[] | undefined, draft: MessageDraft) =>
  messages?.some(({ id }) => id === draft.id) ?? false;

/** What is being written in a repair's thread. It stays stored until the outbox has it safe. */
export function useMessageDraft(repairId: string) {
  const key = messageDraftKey(repairId);
  const { settings, session } = useServices();
  const { outbox, replica } = useAccountData();
  const [stored, store] = useStoredSetting(key, messageDraftSchema, NO_DRAFT);
  const preparingPhoto = usePreparingPhotos();
  const [handedOver, setHandedOver] = useState<string>();
  const [failure, setFailure] = useState<Error | null>(null);

  // The app can end after handing a draft over, and before forgetting it.
  const isQueued = useStore(outbox.store, ({ items }) => holds(items, stored));
  const isSent = useStore(replica.store, ({ threads }) => holds(threads.get(repairId), stored));
  const draft = isQueued || isSent || stored.id === handedOver ? NO_DRAFT : stored;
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
      const { repairs, threads } = replica.store.getState();
      const hasLeft =
        holds(outbox.store.getState().items, latest) || holds(threads.get(repairId), latest);
      const current = hasLeft || latest.id === handedOver ? NO_DRAFT : latest;
      const writtenAfter = repairs.get(repairId)?.messageCount;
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
