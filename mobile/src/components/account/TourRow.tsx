import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { LanguageChoice } from './LanguageChoice';

/** Offers a visitor the welcome slides, which never stand between them and the shops. */
export function TourRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSession().user) return null;
  return (
    <Menu>
      <MenuRow
        icon="sparkles-outline"
        tone="violet"
        title={t('visitor.tour')}
        subtitle={t('visitor.tourHelp')}
        onPress={() => navigation.navigate('Welcome')}
      />
      <LanguageChoice look="row" />
    </Menu>
  );
}
