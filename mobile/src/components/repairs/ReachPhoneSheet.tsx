import { isBlank, LIMITS, type Repair, type Role } from '@mendlane/domain';
import { formatPhone, parsePhone } from '@mendlane/domain/phone';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { useSetReachPhone } from '@/hooks/repairs/useRepairChange';
import { failureBeyondFields } from '@/lib/formProblems';
import { refusalOf } from '@/lib/problems';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';

interface Props extends Pick<ComponentProps<typeof ConfirmSheet>, 'request' | 'onClose'> {
  side: Role;
  saved?: string | null;
  problem?: string;
  onSave: (typed: string | null) => unknown;
}

function ReachPhoneSheet({ side, saved, problem, onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const shown = saved ? formatPhone(saved) : '';
  const [typed, setTyped] = useState<string>();
  const text = typed ?? shown;
  const save = () => onSave(isBlank(text) ? null : text);
  return (
    <ConfirmSheet
      title={t('reachPhone.title')}
      subtitle={t(`reachPhone.help.${side}`)}
      confirmLabel={t('common.save')}
      holdsInput={text !== shown}
      onConfirm={save}
      {...sheet}
    >
      <Field
        label={t('reachPhone.field')}
        hint={saved ? t('reachPhone.hint') : undefined}
        problem={problem}
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
        maxLength={LIMITS.phoneChars}
        value={text}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </ConfirmSheet>
  );
}

interface DraftProps extends Pick<Props, 'saved' | 'onClose'> {
  /** The shop's, since it is the shop that dials. */
  country: string;
  onChange: (phone: string | null) => void;
}

/** For a booking that is not sent yet, and may wait offline, so the number is checked here. */
export function DraftReachPhoneSheet({ country, onChange, ...sheet }: DraftProps) {
  const [problem, setProblem] = useState<string>();
  function save(typed: string | null) {
    const phone = typed === null ? null : parsePhone(typed, country);
    if (phone?.ok === false) {
      setProblem(phone.problem);
      return;
    }
    onChange(phone?.value ?? null);
    sheet.onClose();
  }
  return <ReachPhoneSheet side="customer" problem={problem} onSave={save} {...sheet} />;
}

export function CorrectReachPhoneSheet({
  repair,
  ...sheet
}: Pick<Props, 'side' | 'onClose'> & { repair: Repair }) {
  const { t } = useTranslation();
  const { mutateAsync, isPending, error } = useSetReachPhone(repair.id);
  const save = (reachPhone: string | null) =>
    mutateAsync({ reachPhone }).then(
      toastThen(t(reachPhone ? 'reachPhone.saved' : 'reachPhone.removed'), sheet.onClose),
      haptics.failure,
    );
  return (
    <ReachPhoneSheet
      saved={repair.reachPhone}
      problem={refusalOf(error)?.fields.reachPhone}
      request={{ isPending, error: failureBeyondFields(error, ['reachPhone']) }}
      onSave={save}
      {...sheet}
    />
  );
}
