import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Position } from '@/hooks/discovery/usePosition';

interface Props {
  state: Position['state'];
  /** Without it, the notice offers no way to ask again. */
  onLocate?: () => void;
}

/** Why we ask for a position, or why we have none. */
export function LocationNotice({ state, onLocate }: Props) {
  const { t } = useTranslation();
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
    if (!onLocate) return null;
    return (
      <Button
        look={failed ? 'secondary' : 'primary'}
        label={t(
          state === 'off' || state === 'timedOut' ? 'common.tryAgain' : 'shops.location.use',
        )}
        icon="locate"
        onPress={onLocate}
      />
    );
  }

  return (
    <Notice
      role="status"
      tone={failed ? 'grey' : 'blue'}
      icon="navigate-outline"
      title={t(`shops.location.${state}.title`)}
      text={t(browserRefused ? 'shops.location.browserSettings' : `shops.location.${state}.text`)}
    >
      {renderAction()}
    </Notice>
  );
}
