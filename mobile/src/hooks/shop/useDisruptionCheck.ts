import { useAccountData } from '@context/SessionContext';
import {
  disruptionOf,
  type Disruption,
  type Repair,
  type Shop,
  type ShopChange,
} from '@mendlane/domain';
import { useState } from 'react';

interface Question {
  disruption: Disruption<Repair>;
  onConfirm: () => void;
  onClose: () => void;
}

/** Holds back a change that upsets confirmed drop-offs until the owner has seen them. */
export function useDisruptionCheck(shop: Shop) {
  const { replica, refresh } = useAccountData();
  const [question, setQuestion] = useState<Question | null>(null);
  const [strands, setStrands] = useState(false);
  const onClose = () => setQuestion(null);

  async function check(change: ShopChange, save: () => void) {
    // Before its first sync has ended, a device knows of no drop-off.
    if (replica.store.getState().syncedAt === null) await refresh();
    const repairs = [...replica.store.getState().repairs.values()];
    const { hours = shop.hours, closures = shop.closures, timezone = shop.timezone } = change;
    const after = { hours, closures, timezone };
    const disruption = disruptionOf({ before: shop, after }, repairs, new Date());
    const onConfirm = () => {
      onClose();
      save();
    };
    setStrands(Boolean(disruption?.stranded.length));
    if (disruption) setQuestion({ disruption, onConfirm, onClose });
    else save();
  }

  return { check, question, strands };
}
