import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EndedSessionNotice } from '@/components/account/EndedSessionNotice';
import { Column } from '@/components/layout/Column';
import { ConnectionBar } from '@/components/layout/ConnectionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import { useWideScreen } from '@/theme/useWideScreen';

const WORDED_FROM_WIDTH = 360;

/** The brand, and the two ways in. */
export function VisitorBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const worded = useWindowDimensions().width >= WORDED_FROM_WIDTH;
  const wide = useWideScreen();
  const [, setPurpose] = useSignInPurpose();
  const signInAsBusiness = () => {
    setPurpose({ kind: 'business' });
    navigation.navigate('Email');
  };

  return (
    <View role="banner">
      <View className="border-b border-hairline bg-card" style={{ paddingTop: top }}>
        <Column full={wide} className="flex-row items-center gap-2 py-2.5">
          <Wordmark />
          <View className="flex-1 flex-row justify-end">
            {worded ? (
              <Tappable className="min-h-[44px] shrink justify-center" onPress={signInAsBusiness}>
                <Text variant="meta" weight="semibold" growth="slight" className="text-right">
                  {t('visitor.forBusinesses')}
                </Text>
              </Tappable>
            ) : (
              <IconButton
                icon="storefront-outline"
                label={t('visitor.forBusinesses')}
                onPress={signInAsBusiness}
              />
            )}
          </View>
          <Tappable
            className="ml-[4px] min-h-[44px] justify-center rounded-full border border-outline px-[14px]"
            onPress={() => navigation.navigate('Email')}
          >
            <Text variant="label" weight="bold" color="link" growth="slight">
              {t('visitor.signIn')}
            </Text>
          </Tappable>
        </Column>
      </View>
      <ConnectionBar />
      <EndedSessionNotice />
    </View>
  );
}
