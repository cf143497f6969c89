import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { LocationNotice } from './LocationNotice';

/** "Use my location", which says why when it cannot. */
export function MyLocationRow({ onChosen }: { onChosen: () => void }) {
  const { t } = useTranslation();
  const { locationState, chooseMyPosition } = useOrigin();
  const [asked, setAsked] = useState(false);
  const locating = asked && locationState === 'locating';
  return (
    <>
      <Menu>
        <MenuRow
          icon="navigate"
          title={t('shops.location.use')}
          subtitle={t(locating ? 'shops.location.locating.title' : 'shops.location.useHint')}
          busy={locating}
          onPress={() => {
            setAsked(true);
            chooseMyPosition(onChosen);
          }}
        />
      </Menu>
      {asked && !locating && <LocationNotice state={locationState} />}
    </>
  );
}
