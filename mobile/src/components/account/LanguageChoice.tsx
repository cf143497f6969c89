import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MenuRow } from '@/components/ui/Menu';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { TextLink } from '@/components/ui/TextLink';
import { languageStore, setLanguageChoice } from '@/lib/language';
import { toastFailure } from '@/lib/toast';

/** A menu's row, or a link under the sign-in form. */
export function LanguageChoice({ look }: { look: 'row' | 'link' }) {
  const { t } = useTranslation();
  const { language, choice } = useStore(languageStore);
  const [choosing, setChoosing] = useState(false);
  const name = LANGUAGE_NAMES[language];
  const opener = { icon: 'language-outline', onPress: () => setChoosing(true) } as const;

  return (
    <>
      {look === 'row' ? (
        <MenuRow
          {...opener}
          tone="violet"
          title={t('languages.title')}
          subtitle={t('languages.help', { name })}
        />
      ) : (
        <View className="self-center">
          <TextLink {...opener} label={name} aria-label={t('languages.change', { name })} />
        </View>
      )}
      {choosing && (
        <OptionSheet<Language | null>
          title={t('languages.title')}
          options={[
            { value: null, label: t('languages.automatic') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={choice}
          onChange={(next) => {
            setLanguageChoice(next).catch(() => toastFailure(t('languages.failed')));
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
