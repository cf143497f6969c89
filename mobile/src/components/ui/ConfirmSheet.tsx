import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FailureNotice } from './FailureNotice';
import { FormLock } from './FormLock';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'actions'> {
  confirmLabel: string;
  keepLabel?: string;
  onConfirm: () => unknown;
  /** A second way to confirm, in the place of the button that closes the sheet. */
  otherAction?: { label: string; onPress: () => unknown };
  destructive?: boolean;
  /** The call that confirming makes. */
  request?: { isPending: boolean; error?: Error | null };
  /** Left out, the fields are locked while the request is pending. */
  locked?: boolean;
}

export function ConfirmSheet({ locked, otherAction, children, ...props }: Props) {
  const { confirmLabel, keepLabel, onConfirm, destructive, request, ...sheet } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      actions={(dismiss) => (
        <>
          <FailureNotice error={request?.error} />
          <ButtonRow narrowFirst={otherAction !== undefined}>
            {otherAction ? (
              <Button look="secondary" disabled={request?.isPending} {...otherAction} />
            ) : (
              <Button look="secondary" label={keepLabel ?? t('common.notNow')} onPress={dismiss} />
            )}
            <Button
              look={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={request?.isPending}
              onPress={onConfirm}
            />
          </ButtonRow>
        </>
      )}
    >
      <FormLock locked={locked ?? request?.isPending}>{children}</FormLock>
    </Sheet>
  );
}
