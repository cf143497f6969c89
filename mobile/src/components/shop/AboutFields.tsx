import { countCharacters, LIMITS } from '@mendlane/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoTray } from '@/components/repairs/photos/PhotoTray';
import { FormField } from '@/components/ui/FormField';
import type { ShopSectionProps } from '@/lib/shop/shopForm';

export function AboutFields({ control }: ShopSectionProps) {
  const { t } = useTranslation();
  const used = countCharacters(useWatch({ control, name: 'about' }) ?? '');
  const logo = useController({ control, name: 'logoPath' });
  const photos = useController({ control, name: 'photoPaths' });
  return (
    <>
      <FormField
        multiline
        control={control}
        name="about"
        label={t('shopForm.about.text')}
        aside={t('common.counter', { used, limit: LIMITS.aboutChars })}
        placeholder={t('shopForm.about.textExample')}
      />
      <FormField
        control={control}
        name="website"
        label={t('shop.website')}
        optional
        icon="globe-outline"
        placeholder={t('shopForm.about.websiteExample')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
      />
      <PhotoTray
        place={{ form: 'logo' }}
        subject="logo"
        most={1}
        paths={logo.field.value ? [logo.field.value] : []}
        onChange={([path = null]) => logo.field.onChange(path)}
        hint={t('shopForm.about.logoHint')}
        problem={logo.fieldState.error?.message}
      />
      <PhotoTray
        place={{ form: 'shop' }}
        most={LIMITS.shopPhotos}
        paths={photos.field.value ?? []}
        onChange={photos.field.onChange}
        hint={t('shopForm.about.photosHint')}
        problem={photos.fieldState.error?.message}
      />
    </>
  );
}
