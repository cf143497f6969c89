import { zodResolver } from '@hookform/resolvers/zod';
import { isBlank, REPORT_REASONS, reviewReportSchema, type Review } from '@mendlane/domain';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/Choice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/FormField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { useChangeReport } from '@/hooks/discovery/useReview';
import { useFormDraft } from '@/hooks/useFormDraft';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';

interface Props {
  review: Review;
  onClose: () => void;
}

export function ReportSheet({ review, onClose }: Props) {
  const { t } = useTranslation();
  const change = useChangeReport(review.repairId);
  const form = useForm({ resolver: zodResolver(reviewReportSchema), defaultValues: { note: '' } });
  const { control } = form;
  const reason = useController({ control, name: 'reason' });
  const note = useWatch({ control, name: 'note' }) ?? '';
  const close = useFormDraft(`review-report.${review.repairId}`, form).closing(onClose);
  const send = form.handleSubmit((report) =>
    change.mutateAsync(report).then(toastThen(t('reviewReport.sent'), close), haptics.failure),
  );
  return (
    <ConfirmSheet
      title={t('reviewReport.title')}
      subtitle={t('reviewReport.help')}
      confirmLabel={t('reviewReport.send')}
      holdsInput={!isBlank(note)}
      request={change}
      onConfirm={send}
      onClose={close}
    >
      <FieldFrame label={t('reviewReport.reason')} problem={reason.fieldState.error?.message}>
        <View role="radiogroup" aria-label={t('reviewReport.reason')} className="gap-2">
          {REPORT_REASONS.map((value) => (
            <ChoiceRow
              key={value}
              selected={value === reason.field.value}
              onPress={() => reason.field.onChange(value)}
            >
              <Text variant="label" className="flex-1">
                {t(`reviewReport.reasons.${value}`)}
              </Text>
            </ChoiceRow>
          ))}
        </View>
      </FieldFrame>
      <FormField
        multiline
        control={control}
        name="note"
        label={t('reviewReport.note')}
        optional={reason.field.value !== 'other'}
      />
    </ConfirmSheet>
  );
}

export function WithdrawReportSheet({ review, onClose }: Props) {
  const { t } = useTranslation();
  const change = useChangeReport(review.repairId);
  const onSuccess = toastThen(t('reviewReport.withdraw.done'), onClose);
  return (
    <ConfirmSheet
      title={t('reviewReport.withdraw.title')}
      subtitle={t('reviewReport.withdraw.text')}
      confirmLabel={t('reviewReport.withdraw.confirm')}
      request={change}
      onConfirm={() => change.mutate(undefined, { onSuccess })}
      onClose={onClose}
    />
  );
}
