import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';

/** The suggestion that narrows the list and the map to a typed name. */
export function NamedShopsRow({ text, onPress }: { text: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon="search-outline"
      title={t('explore.named.title', { text: text.trim() })}
      subtitle={t('explore.named.help')}
      onPress={onPress}
    />
  );
}
