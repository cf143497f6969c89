import { phoneToCall, type Repair, type Role } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackButton } from '@/components/layout/BackButton';
import { Readable } from '@/components/updates/Readable';
import { useIsInPane } from '@/hooks/usePane';
import { useThreadRoom } from '@/theme/useWideScreen';
import { CallButton } from './CallButton';
import { RepairBand } from './RepairBand';
import { RepairFrame } from './RepairFrame';
import { RepairHero } from './RepairHero';
import { Thread } from './thread/Thread';
import { ThreadColumn } from './thread/ThreadColumn';

interface Props {
  repair: Repair;
  side: Role;
  now: Date;
  /** Under the hero. */
  chips?: ReactNode;
  /** Pinned at the foot. */
  moves?: ReactNode;
  composer: ReactNode;
  /** The facts. */
  children: ReactNode;
}

/** A repair that is under way. Its thread follows the facts or, given the room, lies beside them. */
export function ActiveRepairFrame({ repair, side, now, chips, moves, composer, children }: Props) {
  const { t } = useTranslation();
  const { fitsThread, fitsHead } = useThreadRoom();
  const twoColumns = useIsInPane() && fitsThread;
  const headPinned = twoColumns && fitsHead;
  const other = side === 'staff' ? { ...repair.customer, phone: phoneToCall(repair) } : repair.shop;
  const call = <CallButton phone={other.phone} label={t(`record.call.${side}`)} />;
  const head = (
    <View className="gap-2.5 px-4 pt-3.5">
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <RepairBand repair={repair} other={other} now={now} />
        </View>
        <View className="gap-1">
          <BackButton />
          {call}
        </View>
      </View>
      {chips}
    </View>
  );
  const aside = <ThreadColumn repair={repair} side={side} now={now} composer={composer} />;
  const footer =
    composer && !twoColumns ? (
      <>
        {moves}
        {composer}
      </>
    ) : (
      moves
    );

  return (
    <RepairFrame
      repair={repair}
      side={side}
      title={repair.reference}
      titleAction={call}
      spread={twoColumns ? { head: headPinned ? head : undefined, aside } : undefined}
      footer={footer}
    >
      {!headPinned && (
        <>
          <Readable list="events">
            <RepairHero repair={repair} subtitle={other.name} now={now} />
          </Readable>
          {chips}
        </>
      )}
      {children}
      {!twoColumns && <Thread repair={repair} side={side} now={now} />}
    </RepairFrame>
  );
}
