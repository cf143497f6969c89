import type { Point } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Placement } from '@/lib/shop/placement';

interface Props {
  formerDoor: NonNullable<Placement['formerDoor']>;
  /** With the door, if it still holds. */
  onAnswer: (door: Point | null) => void;
  /** With it, the question is a sheet. */
  onClose?: () => void;
}

/** A changed address may be a mended typo or a move, and its text cannot tell which. */
export function MoveQuestion({ formerDoor: { value, address }, onAnswer, onClose }: Props) {
  const { t } = useTranslation();
  const title = t('shopForm.moved.title');
  const text = t('shopForm.moved.help', { address: address.addressText });
  const answers = (
    <ButtonRow>
      <Button look="secondary" label={t('shopForm.moved.no')} onPress={() => onAnswer(value)} />
      <Button look="secondary" label={t('shopForm.moved.yes')} onPress={() => onAnswer(null)} />
    </ButtonRow>
  );
  return onClose ? (
    <Sheet title={title} subtitle={text} actions={answers} onClose={onClose} />
  ) : (
    <Notice role="status" tone="amber" icon="help-circle-outline" title={title} text={text}>
      {answers}
    </Notice>
  );
}
