import { useTranslation } from 'react-i18next';
import { useLeafletView } from '@/hooks/discovery/useLeafletView';
import type { MapInsets } from '@/lib/discovery/mapProps';
import { scaleBar } from '@/lib/discovery/mapRings';

export function MapFooter({ insets: { left, bottom } }: { insets: MapInsets }) {
  const { t } = useTranslation();
  const { label, width } = scaleBar(useLeafletView().camera);
  return (
    <div className="map-footer" style={{ left, bottom }}>
      <div aria-hidden>
        {label}
        <div className="map-scale" style={{ width }} />
      </div>
      {t('mapView.credits')}
    </div>
  );
}
