import type { Pin, Shop } from '@mendlane/domain';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { Frame } from '@/lib/discovery/mapCamera';
import { centredOn, diagonalKm, firstView, holds } from '@/lib/discovery/mapFraming';
import type { MapViewChange } from '@/lib/discovery/mapProps';
import { usePins } from './usePins';
import { useSelectedShop } from './useSelectedShop';
import { useShopFilters } from './useShopFilters';
import { useShopResults } from './useShopResults';

const ONE_SPOT_KM = 0.03;

/** What the map has last followed. */
interface Shown {
  subject?: string;
  search?: string;
  /** Saved shops may lie anywhere, so their frame gives way to that of the server's. */
  wereSaved?: boolean;
  shopId?: string;
}

interface Options {
  fullScreen?: boolean;
  /** A shop that is open beside the map, which shows it in place of the selected one. */
  openId?: string;
  onSelect?: (shop: Shop) => void;
}

/**
 * A new origin or name frames the map afresh, and a filter leaves it where it was taken. At full
 * screen it follows its cards, and stays put when its own area is searched.
 */
export function useResultsMap({ fullScreen = false, openId, onSelect }: Options = {}) {
  const results = useShopResults();
  const { data: shops, error, savedAt } = results;
  const selection = useSelectedShop();
  const opened = shops?.find(({ id }) => id === openId);
  const selected = opened ?? selection.selected;
  const { filters, origin } = useShopFilters();
  const [frame, setFrame] = useState<Frame>();
  const [view, setView] = useState<MapViewChange>();
  const [moved, setMoved] = useState(false);
  const [crowded, setCrowded] = useState<Pin | null>(null);
  const [shown, setShown] = useState<Shown>({});
  const pins = usePins(view, results);

  const showFirstView = () => {
    setFrame(firstView(origin, shops ?? []));
    setMoved(false);
  };

  const subject = hashKey([origin, filters.name]);
  const search = hashKey([subject, filters, savedAt === null]);
  if (search !== shown.search && (shops ?? error)) {
    const isRefined = subject === shown.subject;
    const shopId = isRefined ? shown.shopId : frame && selected?.id;
    setShown({ subject, search, wereSaved: savedAt !== null, shopId });
    if (isRefined) {
      const showsNone = view && shops?.every((shop) => !holds(view.bounds, shop));
      const isUntouched = !moved && !shown.shopId && origin?.kind !== 'area';
      if (isUntouched && (showsNone || (shown.wereSaved && !savedAt))) showFirstView();
    } else if (fullScreen && frame && origin?.kind === 'area') setMoved(false);
    else showFirstView();
  } else if (view && selected && selected.id !== shown.shopId) {
    setShown({ ...shown, shopId: selected.id });
    if (fullScreen || opened || !holds(view.bounds, selected))
      setFrame(centredOn(selected, view.zoom));
  }

  function select(shop: Shop) {
    selection.select(shop);
    onSelect?.(shop);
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

  const reach = origin && filters.withinKm ? { ...origin, km: filters.withinKm } : undefined;

  return {
    /** Undefined until there is something to look at. */
    map: frame && {
      frame,
      pins,
      origin,
      area: reach,
      selectedShop: selected,
      onPressPin,
      onViewChange,
    },
    /** Where the user has taken the map since the last search. */
    movedTo: moved ? view?.centre : undefined,
    showFirstView,
    chooser: crowded && { pin: crowded, onChoose: select, onClose: () => setCrowded(null) },
  };
}
