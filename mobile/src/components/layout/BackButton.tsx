import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useItemPane } from '@/hooks/usePane';

/** Leaves the screen, and with a list also what is open beside it. The first screen has none. */
export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const closes = useItemPane() !== undefined;
  const screensLeft = useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === route.key);
    return index > 0 ? routes.length - index : 0;
  });
  if (screensLeft === 0) return null;
  return (
    <IconButton
      icon={closes ? 'close' : 'arrow-back'}
      label={t(closes ? 'common.close' : 'common.back')}
      onPress={() => navigation.dispatch(StackActions.pop(screensLeft))}
    />
  );
}
