import {
  CommonActions,
  useIsFocused,
  useNavigation,
  useRoute,
  type Route,
} from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { isEqual } from '@/lib/objects';
import type { ListName } from '@/navigation/panes';
import type { Routes } from '@/navigation/routes';

interface ListPlace {
  kind: 'list';
  shown: boolean;
  /** What lies beside it. */
  open?: Route<string>;
  close: () => void;
}

interface ItemPlace {
  kind: 'item';
  shown: boolean;
  firstKey: string;
  /** Brings up the first of these lists, unless the item is beside one of them. */
  lieBeside: (lists: ListName[]) => void;
}

export type PanePlace = ListPlace | ItemPlace;

/** Null wherever a screen has the window to itself. */
export const PaneContext = createContext<PanePlace | null>(null);

/** Whether the screen lies under the top bar, which then has the safe area and the notices. */
export const useIsInPane = (): boolean => use(PaneContext) !== null;

export function useListPane(): ListPlace | undefined {
  const place = use(PaneContext);
  return place?.kind === 'list' ? place : undefined;
}

/** For the screen that a list opened, and not for those pushed over it. */
export function useItemPane(): ItemPlace | undefined {
  const place = use(PaneContext);
  const { key } = useRoute();
  return place?.kind === 'item' && place.firstKey === key ? place : undefined;
}

/** A list stays in view after its item has taken the navigator's focus. */
export function useIsInView(): boolean {
  const shown = useListPane()?.shown ?? false;
  return useIsFocused() || shown;
}

/** The id of the repair, device or shop that is open beside this list. */
export function useOpenId(): string | undefined {
  const params: Partial<Record<'repairId' | 'deviceId' | 'shopId', string>> =
    useListPane()?.open?.params ?? {};
  return (params.repairId ?? params.deviceId ?? params.shopId)?.toLowerCase();
}

/** Gives a menu row its press, and whether its screen is the one open beside the menu. */
export function useOpensScreen() {
  const navigation = useNavigation();
  const pane = useListPane();
  return <Name extends keyof Routes>(name: Name, params?: Routes[Name]) => ({
    open: pane && pane.open?.name === name && isEqual(pane.open.params, params),
    onPress: () => navigation.dispatch(CommonActions.navigate(name, params, { pop: true })),
  });
}

/**
 * Finds the right list for an item that came by a link, a scan or a toast. That is settled on
 * arrival, so the list stays put when someone works through it and the item moves on.
 */
export function useListBeside(lists: ListName[]): void {
  const pane = useItemPane();
  const shown = pane?.shown;
  const findList = useEffectEvent(() => pane?.lieBeside(lists));
  useEffect(() => {
    if (shown) findList();
  }, [shown]);
}
