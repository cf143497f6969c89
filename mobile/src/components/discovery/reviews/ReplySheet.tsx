import { zodResolver } from '@hookform/resolvers/zod';
import { countCharacters, reviewReplySchema, REVIEWS, type Review } from '@mendlane/domain';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReplyField } from '@/components/bench/replies/ReplyField';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useChangeReply } from '@/hooks/discovery/useReview';
import { useFormDraft } from '@/hooks/useFormDraft';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { ReviewCard } from './ReviewCard';

const formSchema = reviewReplySchema.pick({ body: true });

export function ReplySheet({ review, onClose }: { review: Review; onClose: () => void }) {
  const { t } = useTranslation();
  const change = useChangeReply(review.repairId);
  const [removing, setRemoving] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { body: review.reply ?? '' },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const used = countCharacters(useWatch({ control, name: 'body' }));
  const close = useFormDraft(`review-reply.${review.repairId}`, form).closing(onClose);

  const post = form.handleSubmit(({ body }) =>
    change
      .mutateAsync({ body, replaces: review.reply })
      .then(toastThen(t('reviewReply.posted'), close), haptics.failure),
  );
  const remove = () =>
    change
      .mutateAsync(undefined)
      .then(toastThen(t('reviewReply.remove.done'), close), haptics.failure);

  if (removing) {
    return (
      <ConfirmSheet
        destructive
        title={t('reviewReply.remove.title')}
        subtitle={t('reviewReply.remove.text')}
        confirmLabel={t('reviewReply.remove.confirm')}
        request={change}
        onConfirm={remove}
        onClose={() => setRemoving(false)}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('reviewReply.title')}
      subtitle={t('reviewReply.help')}
      confirmLabel={t(review.reply ? 'reviewReply.replace' : 'reviewReply.post')}
      holdsInput={isDirty}
      request={change}
      onConfirm={post}
      onClose={close}
    >
      <ReviewCard review={review} />
      <ReplyField
        multiline
        control={control}
        name="body"
        label={t('reviewReply.field')}
        aside={t('common.counter', { used, limit: REVIEWS.chars })}
      />
      {review.reply !== null && (
        <Button
          look="caution"
          label={t('reviewReply.remove.open')}
          onPress={() => setRemoving(true)}
        />
      )}
    </ConfirmSheet>
  );
}
