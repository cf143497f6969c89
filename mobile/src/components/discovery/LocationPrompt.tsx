import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { TownChips } from './TownChips';

/** Stands in for the map until there is an origin: why we ask, or why we have no position. */
export function LocationPrompt() {
  const { t } = useTranslation();
  const { locationState: state, chooseMyPosition, choosePlace } = useOrigin();
  if (state === 'checking' || state === 'found') return null;

  const failed = state !== 'unasked' && state !== 'locating';
  // A browser never asks twice, and a page cannot open its settings.
  const browserRefused = Platform.OS === 'web' && (state === 'denied' || state === 'blocked');

  function renderAction() {
    if (state === 'locating' || browserRefused) return null;
    if (state === 'blocked') {
      return (
        <Button
          look="secondary"
          label={t('shops.location.settings')}
          icon="settings-outline"
          onPress={() => Linking.openSettings()}
        />
      );
    }
    return (
      <Button
        look={failed ? 'secondary' : 'primary'}
        label={t(
          state === 'off' || state === 'timedOut' ? 'common.tryAgain' : 'shops.location.use',
        )}
        icon="locate"
        onPress={chooseMyPosition}
      />
    );
  }

  return (
    <>
      <Notice
        role="status"
        tone={failed ? 'grey' : 'blue'}
        icon="navigate-outline"
        title={t(`shops.location.${state}.title`)}
        text={t(browserRefused ? 'shops.location.browserSettings' : `shops.location.${state}.text`)}
      >
        {renderAction()}
      </Notice>
      <TownChips near={null} onChoose={choosePlace} />
    </>
  );
}
