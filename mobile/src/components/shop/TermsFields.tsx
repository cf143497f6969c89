import { countCharacters, LIMITS } from '@mendlane/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import type { ShopSectionProps } from '@/lib/shop/shopForm';

export function TermsFields({ control }: ShopSectionProps) {
  const { t } = useTranslation();
  const used = countCharacters(useWatch({ control, name: 'terms' }) ?? '');
  return (
    <FormField
      multiline
      style={{ minHeight: 240 }}
      control={control}
      name="terms"
      label={t('shopForm.terms.label')}
      aside={t('common.counter', { used, limit: LIMITS.termsChars })}
      placeholder={t('shopForm.terms.example')}
    />
  );
}
