import type { Pin } from '@mendlane/domain';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { Frame } from '@/lib/discovery/mapCamera';
import { centredOn, diagonalKm, firstView, holds } from '@/lib/discovery/mapFraming';
import type { MapViewChange } from '@/lib/discovery/mapProps';
import { useOrigin } from './useOrigin';
import { usePins } from './usePins';
import { useSelectedShop } from './useSelectedShop';
import { useShopFilters } from './useShopFilters';
import { useShopResults } from './useShopResults';

const ONE_SPOT_KM = 0.03;

/** At full screen the map follows its cards, and stays put when its own area is searched. */
export function useResultsMap({ fullScreen = false } = {}) {
  const { origin } = useOrigin();
  const { data: shops, error } = useShopResults();
  const { selected, select } = useSelectedShop();
  const { filters } = useShopFilters();
  const [frame, setFrame] = useState<Frame>();
  const [view, setView] = useState<MapViewChange>();
  const [moved, setMoved] = useState(false);
  const [crowded, setCrowded] = useState<Pin | null>(null);
  const [shown, setShown] = useState<{ search?: string; shopId?: string }>({});
  const pins = usePins(view, shops ?? []);

  const showFirstView = () => {
    setFrame(firstView(origin, shops ?? []));
    setMoved(false);
  };

  const search = hashKey([filters, origin?.kind]);
  if (search !== shown.search && (shops ?? error)) {
    setShown({ search });
    if (fullScreen && frame && origin?.kind === 'area') setMoved(false);
    else showFirstView();
  } else if (view && selected && selected.id !== shown.shopId) {
    setShown({ ...shown, shopId: selected.id });
    if (fullScreen || !holds(view.bounds, selected)) setFrame(centredOn(selected, view.zoom));
  }

  function onPressPin(pin: Pin) {
    const isZoomedTo = moved && !view?.byUser && hashKey([frame]) === hashKey([pin.bounds]);
    if (pin.shop) {
      setShown({ ...shown, shopId: pin.shop.id });
      select(pin.shop);
    } else if (isZoomedTo || diagonalKm(pin.bounds) < ONE_SPOT_KM) {
      setCrowded(pin);
    } else {
      setFrame({ ...pin.bounds });
      setMoved(true);
    }
  }

  function onViewChange(change: MapViewChange) {
    setView(change);
    if (change.byUser) setMoved(true);
  }

  return {
    /** Undefined until there is something to look at. */
    map: frame && { frame, pins, origin, selectedShop: selected, onPressPin, onViewChange },
    /** Where the user has taken the map since the last search. */
    movedTo: moved ? view?.centre : undefined,
    showFirstView,
    chooser: crowded && { pin: crowded, onChoose: select, onClose: () => setCrowded(null) },
  };
}
