import { zodResolver } from '@hookform/resolvers/zod';
import {
  countCharacters,
  deviceName,
  firstNameOf,
  REVIEWS,
  STARS,
  typedReviewSchema,
  type Repair,
  type Review,
} from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { ResumedNotice } from '@/components/layout/ResumedNotice';
import { Screen } from '@/components/layout/Screen';
import { UnsavedGuard } from '@/components/layout/UnsavedGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FormField } from '@/components/ui/FormField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormLock } from '@/components/ui/FormLock';
import { Notice } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { useRemoveReview, useSaveReview } from '@/hooks/discovery/useReview';
import { useFormDraft } from '@/hooks/useFormDraft';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { StarPicker } from './Stars';

interface Props {
  record: Repair;
  review: Review | null;
  /** What was tapped to come here. */
  firstStars?: number;
}

export function ReviewForm({ record, review, firstStars = 0 }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = firstNameOf(useUser().name) || t('reviews.unnamed');
  const save = useSaveReview(record.id);
  const remove = useRemoveReview(record.id);
  const form = useForm({
    resolver: zodResolver(typedReviewSchema),
    values: { stars: review?.stars ?? firstStars, body: review?.body ?? '' },
    // An edit from another device changes only what has not been touched here.
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const draft = useFormDraft(`review.${record.id}`, form);
  const { isDirty } = useFormState({ control });
  const stars = useController({ control, name: 'stars' });
  const chosen = STARS.find((count) => count === stars.field.value);
  const used = countCharacters(useWatch({ control, name: 'body' }) ?? '');

  // Left only after the next render, when the guard has stood down.
  const [done, setDone] = useState(false);
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
  const finish = (text: string) =>
    toastThen(
      text,
      draft.closing(() => setDone(true)),
    );
  const post = form.handleSubmit((typed) =>
    save
      .mutateAsync(typed)
      .then(finish(t(review ? 'common.saved' : 'reviewForm.posted')), haptics.failure),
  );

  return (
    <Screen
      title={t('reviewForm.title')}
      error={save.error}
      footer={
        <Button
          label={t(review ? 'common.save' : 'reviewForm.post')}
          icon="checkmark"
          busy={save.isPending}
          onPress={post}
        />
      }
    >
      <Question
        title={t('reviewForm.question', { shop: record.shop.name })}
        text={deviceName(record.device)}
      />
      {review?.hidden ? (
        <Notice tone="amber" icon="eye-off-outline" text={t('reviewForm.hidden')} />
      ) : (
        <Notice
          icon="globe-outline"
          title={t('reviewForm.public.title')}
          text={t('reviewForm.public.text', { name })}
        />
      )}
      {draft.resumed && <ResumedNotice />}
      <FormLock locked={save.isPending}>
        <FieldFrame
          label={t('reviewForm.stars')}
          aside={chosen && t(`reviewForm.meanings.stars${chosen}`)}
          problem={stars.fieldState.error?.message}
        >
          <Card>
            <StarPicker value={chosen} onChange={stars.field.onChange} />
          </Card>
        </FieldFrame>
        <FormField
          multiline
          control={control}
          name="body"
          label={t('reviewForm.own')}
          optional={used === 0}
          aside={t('common.counter', { used, limit: REVIEWS.chars })}
          placeholder={t('reviewForm.example')}
          hint={t('reviewForm.hint')}
        />
      </FormLock>
      {review && (
        <ConfirmButton
          destructive
          button={{ label: t('reviewForm.remove.open'), disabled: save.isPending }}
          title={t('reviewForm.remove.title')}
          subtitle={t('reviewForm.remove.text', { count: REVIEWS.days })}
          confirmLabel={t('reviewForm.remove.confirm')}
          request={remove}
          onConfirm={() =>
            remove.mutateAsync().then(finish(t('reviewForm.remove.done')), haptics.failure)
          }
        />
      )}
      <UnsavedGuard unsaved={isDirty && !done} onDiscard={draft.drop} />
    </Screen>
  );
}
