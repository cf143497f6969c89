import {
  disruptionOf,
  type Disruption,
  type Repair,
  type Shop,
  type ShopChange,
} from '@mendlane/domain';
import { useState } from 'react';
import { useRepairs } from './useRepairs';

interface Question {
  disruption: Disruption<Repair>;
  onConfirm: () => void;
  onClose: () => void;
}

/** Holds back a change that upsets confirmed drop-offs until the owner has seen them. */
export function useDisruptionCheck(shop: Shop) {
  const repairs = useRepairs().data ?? [];
  const [question, setQuestion] = useState<Question | null>(null);
  const [strands, setStrands] = useState(false);
  const onClose = () => setQuestion(null);

  function check(change: ShopChange, save: () => void) {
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
