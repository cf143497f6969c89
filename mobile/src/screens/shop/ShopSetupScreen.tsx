import { zodResolver } from '@hookform/resolvers/zod';
import { shopFieldsSchema } from '@mendlane/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SectionFields } from '@/components/shop/SectionFields';
import { WeekProblem } from '@/components/shop/WeekProblem';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormLock } from '@/components/ui/FormLock';
import { IconButton } from '@/components/ui/IconButton';
import { Question } from '@/components/ui/Question';
import { usePlacement } from '@/hooks/shop/usePlacement';
import { useShopDraft } from '@/hooks/shop/useShopDraft';
import { useFormChanges } from '@/hooks/useFormChanges';
import { useCreateShop } from '@/hooks/shop/useShopChanges';
import { showFieldProblems, failureBeyondFields } from '@/lib/formProblems';
import { placesShop, SECTION_FIELDS, SETUP_SECTIONS, valuesOfSection } from '@/lib/shop/shopForm';
import type { ScreenProps } from '@/navigation/routes';

function SetupStep({ navigation, route }: ScreenProps<'ShopSetup'>) {
  const { section } = route.params;
  const { t } = useTranslation();
  const { draft, corrections, update, setCorrections } = useShopDraft();
  const create = useCreateShop();
  const form = useForm({
    resolver: zodResolver(shopFieldsSchema),
    defaultValues: draft,
    mode: 'onChange',
  });
  useFormChanges(form.subscribe, (values) => update(valuesOfSection(section, values)));
  const placement = usePlacement(form, placesShop(section), {
    draft: [corrections, setCorrections],
  });

  const saving = placement.settling || create.isPending;
  const fields = SECTION_FIELDS[section];
  const step = SETUP_SECTIONS.indexOf(section) + 1;
  const following = SETUP_SECTIONS[step];

  const finish = () =>
    form.handleSubmit(
      (shop) =>
        placement.settle(shop, (placed) =>
          create.mutate(
            { ...shop, ...placed },
            { onError: (error) => showFieldProblems(error, fields, form.setError) },
          ),
        ),
      // A link can skip a step, which then still needs its answer.
      (errors) => {
        const faulty = SETUP_SECTIONS.find((other) =>
          SECTION_FIELDS[other].some((name) => errors[name]),
        );
        if (faulty && faulty !== section) navigation.replace('ShopSetup', { section: faulty });
      },
    )();

  const advance = async () => {
    if (!following) await finish();
    else if (await form.trigger(fields)) navigation.push('ShopSetup', { section: following });
  };

  return (
    <Screen
      title={t('shopForm.setupTitle')}
      titleAction={
        <IconButton
          icon="person-outline"
          label={t('profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
      footer={
        <>
          {section === 'hours' && <WeekProblem control={form.control} />}
          <FailureNotice
            error={placement.settleError ?? failureBeyondFields(create.error, fields)}
          />
          {create.error && !failureBeyondFields(create.error, SECTION_FIELDS.address) && (
            <Button
              look="secondary"
              label={t('shopForm.address.correct')}
              onPress={() =>
                navigation.canGoBack()
                  ? navigation.goBack()
                  : navigation.replace('ShopSetup', { section: 'address' })
              }
            />
          )}
          <Button
            label={t(following ? 'common.next' : 'shopForm.create')}
            icon={following ? 'arrow-forward' : 'checkmark'}
            busy={saving}
            onPress={advance}
          />
        </>
      }
    >
      <Question
        title={t(`shopForm.${section}.question`)}
        text={t(`shopForm.${section}.help`)}
        progress={{ step, total: SETUP_SECTIONS.length }}
      />
      <FormLock locked={saving}>
        <SectionFields section={section} control={form.control} placement={placement} />
      </FormLock>
    </Screen>
  );
}

export function ShopSetupScreen(props: ScreenProps<'ShopSetup'>) {
  return useShopDraft().loaded ? <SetupStep {...props} /> : null;
}
