import { zodResolver } from '@hookform/resolvers/zod';
import { shopFieldsSchema, shopSchema, type Shop } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { ConflictSheet } from '@/components/layout/ConflictSheet';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { ResumedNotice } from '@/components/layout/ResumedNotice';
import { Screen } from '@/components/layout/Screen';
import { UnsavedGuard } from '@/components/layout/UnsavedGuard';
import { DisruptionSheet } from '@/components/shop/DisruptionSheet';
import { OwnerOnly } from '@/components/shop/OwnerOnly';
import { SectionFields } from '@/components/shop/SectionFields';
import { WeekProblem } from '@/components/shop/WeekProblem';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { FormLock } from '@/components/ui/FormLock';
import { Text } from '@/components/ui/Text';
import { usePreparingPhotos } from '@/hooks/repairs/usePhotoPicker';
import { useDisruptionCheck } from '@/hooks/shop/useDisruptionCheck';
import { usePlacement } from '@/hooks/shop/usePlacement';
import { useChoicesDraft, useDraftBase, useFormDraft } from '@/hooks/useFormDraft';
import { useSaveShop } from '@/hooks/shop/useShopChanges';
import { useOwnShop } from '@/hooks/useShops';
import { showFieldProblems, failureBeyondFields } from '@/lib/formProblems';
import { wholeWeek } from '@/lib/shop/hoursEditing';
import { correctionsSchema } from '@/lib/shop/placement';
import { placesShop, SECTION_FIELDS, valuesOfSection, type ShopSection } from '@/lib/shop/shopForm';
import { storedPhone } from '@/lib/storedPhone';
import { toastThen } from '@/lib/toast';
import { tolerant } from '@/lib/tolerant';
import type { ScreenProps } from '@/navigation/routes';

const editSchema = shopFieldsSchema.extend({
  deviceKinds: tolerant(shopFieldsSchema.shape.deviceKinds),
});

function SectionEditor({ shop, section }: { shop: Shop; section: ShopSection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftName = `shop.${section}`;
  const placementName = `${draftName}.placement`;
  const placedFrom = useDraftBase(placementName, shopSchema, shop);
  const [base] = useState(useDraftBase(draftName, shopSchema, placedFrom));
  const form = useForm({
    resolver: zodResolver(editSchema),
    defaultValues: {
      ...base,
      hours: wholeWeek(base.hours),
      phone: base.phone && formatPhone(base.phone),
    },
  });
  const draft = useFormDraft(draftName, form, { base });
  const corrections = useChoicesDraft(placementName, correctionsSchema, base);
  const dropDrafts = () => {
    draft.drop();
    corrections.drop();
  };
  const { isDirty } = useFormState({ control: form.control });
  const placement = usePlacement(form, placesShop(section), {
    saved: base,
    draft: [corrections.values ?? {}, corrections.set],
  });
  const { check, question, strands } = useDisruptionCheck(shop);
  const fields = SECTION_FIELDS[section];
  const change = useSaveShop(shop.id, {
    onSaved: toastThen(t('common.saved'), dropDrafts),
    onError: (error) => showFieldProblems(error, fields, form.setError),
  });
  const saving = placement.settling || change.isPending;
  const preparing = usePreparingPhotos();

  // After the render that lifts the guard below, which would otherwise stop this.
  useEffect(() => {
    if (!change.isSaved) return;
    if (strands) navigation.dispatch(StackActions.replace('Stranded'));
    else navigation.goBack();
  }, [change.isSaved, strands, navigation]);

  const save = form.handleSubmit((values) =>
    placement.settle(values, (placed) => {
      const phone = storedPhone(values.phone, values.country);
      const edited = { ...valuesOfSection(section, { ...values, phone }), ...placed };
      void check(edited, () => change.save(base, edited));
    }),
  );

  return (
    <Screen
      title={t(`shopForm.${section}.title`)}
      footer={
        <>
          {section === 'hours' && <WeekProblem control={form.control} />}
          <FieldProblem problem={placement.problem} />
          <FailureNotice
            error={placement.settleError ?? failureBeyondFields(change.error, fields)}
          />
          <Button
            label={t('common.save')}
            icon="checkmark"
            busy={saving || preparing}
            onPress={save}
          />
        </>
      }
    >
      <Text color="muted">{t(`shopForm.${section}.help`)}</Text>
      {(draft.resumed || corrections.resumed) && <ResumedNotice />}
      <FormLock locked={saving}>
        <SectionFields section={section} control={form.control} placement={placement} />
      </FormLock>
      {change.conflict && <ConflictSheet {...change.conflict} />}
      {question && <DisruptionSheet {...question} />}
      <UnsavedGuard
        unsaved={(isDirty || placement.changed) && !change.isSaved}
        onDiscard={dropDrafts}
      />
    </Screen>
  );
}

export function ShopEditScreen({ route }: ScreenProps<'ShopEdit'>) {
  const { section } = route.params;
  const { t } = useTranslation();
  const shop = useOwnShop();
  const title = t(`shopForm.${section}.title`);
  if (useUser().shopRole !== 'owner') return <OwnerOnly title={title} />;
  return shop.data ? (
    <SectionEditor shop={shop.data} section={section} />
  ) : (
    <LoadingScreen title={title} source={shop} />
  );
}
