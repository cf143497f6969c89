import { addedEntry, wordEntry, type AddedRepair, type Device } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/layout/LoadState';
import { Photos } from '@/components/repairs/photos/Photos';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Section } from '@/components/ui/Section';
import { SheetButton } from '@/components/ui/SheetButton';
import { useAddedRepairs, useRemoveAddedRepair } from '@/hooks/records/useAddedRepairs';
import { useWasInterrupted } from '@/hooks/repairs/usePhotoTrip';
import { historyReader } from '@/lib/records/historyReader';
import { toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { AddedRepairSheet } from './AddedRepairSheet';
import { HistoryEntryCard } from './HistoryEntryCard';

function AddedRepairCard({ device, repair }: { device: Device; repair: AddedRepair }) {
  const { t } = useTranslation();
  const remove = useRemoveAddedRepair();
  const interrupted = useWasInterrupted({ form: 'addedRepair', id: repair.id });
  const sayRemoved = () => toastSuccess(t('addedRepair.remove.done'));
  return (
    <HistoryEntryCard entry={wordEntry(addedEntry(repair), historyReader(t))}>
      <Photos paths={repair.photoPaths} />
      <ButtonRow>
        <ConfirmButton
          button={{ label: t('addedRepair.remove.action') }}
          destructive
          title={t('addedRepair.remove.question')}
          subtitle={t('addedRepair.remove.help')}
          keepLabel={t('addedRepair.remove.keep')}
          confirmLabel={t('addedRepair.remove.action')}
          request={remove}
          onConfirm={() => remove.mutateAsync(repair.id).then(sayRemoved, haptics.failure)}
        />
        <SheetButton
          startsOpen={interrupted}
          look="secondary"
          label={t('addedRepair.edit')}
          renderSheet={(close) => (
            <AddedRepairSheet device={device} repair={repair} onClose={close} />
          )}
        />
      </ButtonRow>
    </HistoryEntryCard>
  );
}

export function AddedRepairs({ device }: { device: Device }) {
  const { t } = useTranslation();
  const source = useAddedRepairs();
  const interrupted = useWasInterrupted({ form: 'addedRepair', id: device.id });
  const repairs = source.data
    ?.filter(({ deviceId }) => deviceId === device.id)
    .sort((a, b) => b.date.localeCompare(a.date));
  return (
    <Section title={t('addedRepair.section')}>
      {!repairs && <LoadState source={source} cards={1} />}
      {repairs?.map((repair) => (
        <AddedRepairCard key={repair.id} device={device} repair={repair} />
      ))}
      <SheetButton
        startsOpen={interrupted}
        look="secondary"
        leadingIcon="add"
        label={t('addedRepair.add')}
        renderSheet={(close) => <AddedRepairSheet device={device} onClose={close} />}
      />
    </Section>
  );
}
