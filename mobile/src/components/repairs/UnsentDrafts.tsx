import {
  canCorrectIntake,
  canCorrectWork,
  canReschedule,
  canSetEstimate,
  canSetReadyBy,
  canWaitForParts,
  isClosed,
  messageRefusal,
  moveRefusal,
  tidyText,
  type Repair,
  type Role,
  type Status,
} from '@mendlane/domain';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '@/components/bench/TaskSheet';
import { AddendumSheet } from '@/components/records/AddendumSheet';
import { useMessageDraft } from '@/hooks/repairs/useMessageDraft';
import { useDiscardPhotos } from '@/hooks/repairs/usePhoto';
import { useTaskDrafts } from '@/hooks/repairs/useTaskDrafts';
import { draftPhotos, withPhotos } from '@/lib/repairs/messageDraft';
import { DraftNotice } from './DraftNotice';

/** A task's title, and whether the repair still allows it. */
function describeTask(task: string, repair: Repair) {
  const { status } = repair;
  if (task === 'ready' && canCorrectWork(status)) return ['corrections.work', true] as const;
  switch (task) {
    case 'intake':
      return ['corrections.intake', canCorrectIntake(status)] as const;
    case 'payment':
      return ['payments.note', !isClosed(status)] as const;
    case 'reschedule':
      return ['plans.reschedule.action', canReschedule(status)] as const;
    case 'estimate':
      return ['plans.estimate.set', canSetEstimate(status, 'staff')] as const;
    case 'readyBy':
      return ['plans.readyBy.set', canSetReadyBy(status, 'staff')] as const;
    case 'parts':
      return ['parts.waiting', canWaitForParts(status)] as const;
    case 'answer':
      return [
        'bench.awaiting.record',
        !messageRefusal(repair, 'recorded_answer', 'staff'),
      ] as const;
    case 'note':
      return ['bench.notes.add', !isClosed(status)] as const;
    case 'addendum':
      return ['record.addenda.add', true] as const;
    default:
      return [`moves.to.${task as Status}`, !moveRefusal(repair, task as Status, 'staff')] as const;
  }
}

type Addendum = Pick<ComponentProps<typeof AddendumSheet>, 'unsent'>;

function MessageDraft({ repair, onAdd }: { repair: Repair; onAdd?: (addendum: Addendum) => void }) {
  const { t } = useTranslation();
  const { draft, change } = useMessageDraft(repair.id);
  const discardPhotos = useDiscardPhotos();
  const [text, photos] = [tidyText(draft.body), draftPhotos(draft)];
  if (text === '' && photos.length === 0) return null;

  const addable = isClosed(repair.status) && text !== '';
  const onPress = () => onAdd?.({ unsent: { text, drop: () => change({ body: '' }) } });
  return (
    <DraftNotice
      title={t('drafts.message')}
      help={t(addable ? 'drafts.asAddendum' : 'drafts.noMessages')}
      text={text}
      photos={photos}
      action={addable && onAdd ? { label: t('drafts.addToRecord'), onPress } : undefined}
      onDiscard={() => {
        change({ body: '', ...withPhotos([]) });
        void discardPhotos(photos);
      }}
    />
  );
}

interface Props {
  repair: Repair;
  side: Role;
  onContinue?: (task: Task) => void;
}

/** What was typed about a repair, and has lost the field or sheet that it was typed in. */
export function UnsentDrafts({ repair, side, onContinue }: Props) {
  const { t } = useTranslation();
  const drafts = useTaskDrafts(repair.id);
  const [addendum, setAddendum] = useState<Addendum>();
  // The sheet would open on that draft, in place of the message.
  const addendumBegun = drafts.some(({ task }) => task === 'addendum');
  return (
    <>
      {(isClosed(repair.status) || repair.otherSideGone) && (
        <MessageDraft repair={repair} onAdd={addendumBegun ? undefined : setAddendum} />
      )}
      {drafts.map(({ task, text, drop }) => {
        const [title, possible] = describeTask(task, repair);
        const onPress = () => (task === 'addendum' ? setAddendum({}) : onContinue?.(task as Task));
        return (
          <DraftNotice
            key={task}
            title={t('drafts.unfinished', { task: t(title) })}
            help={possible ? undefined : t('drafts.overtaken')}
            text={text}
            action={possible ? { label: t('common.continue'), onPress } : undefined}
            onDiscard={drop}
          />
        );
      })}
      {addendum && (
        <AddendumSheet
          repairId={repair.id}
          side={side}
          {...addendum}
          onClose={() => setAddendum(undefined)}
        />
      )}
    </>
  );
}
