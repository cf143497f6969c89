import { chooseLanguage, LANGUAGE_NAMES, LANGUAGES, type Shop } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { MenuRow } from '@/components/ui/Menu';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useChangeShopLanguage } from '@/hooks/shop/useShopChanges';

export function ShopLanguageRow({ shop, editable }: { shop: Shop; editable: boolean }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const change = useChangeShopLanguage(shop.id);
  const language = chooseLanguage([shop.language]);
  return (
    <>
      <MenuRow
        icon="language-outline"
        tone="violet"
        title={t('languages.shop.title')}
        subtitle={t('languages.shop.help', { name: LANGUAGE_NAMES[language] })}
        busy={change.isPending}
        onPress={editable ? () => setChoosing(true) : undefined}
      />
      {change.error && (
        <View className="px-3.5 pb-3.5">
          <FailureNotice error={change.error} />
        </View>
      )}
      {choosing && (
        <OptionSheet
          title={t('languages.shop.title')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(next) => change.mutate(next)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
