import {
  NavigationProvider,
  StackActions,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackRouterOptions,
} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { PanePlace } from '@/hooks/usePane';
import { useCanBeWide, useWideScreen } from '@/theme/useWideScreen';
import { changeList, PaneRouter, type StackState } from './paneRouter';
import { listOf, panesOf, tabOver, type Pane } from './panes';
import { PaneView } from './PaneView';
import type { BarProps } from './routes';
import { StackView } from './StackView';

type PanedStackProps = NativeStackNavigatorProps & {
  /** Lies across a wide window. A stack without one shows a screen at a time. */
  Bar?: ComponentType<BarProps>;
};

/**
 * One stack, with the same routes and addresses at every width. A phone draws it as one native
 * stack. Anything larger draws one for each pane, and from 900 points shows an item beside its list.
 */
export function PanedStack({ Bar, ...options }: PanedStackProps) {
  const { state, descriptors, describe, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(PaneRouter, options);
  const canBeWide = useCanBeWide();
  const wide = useWideScreen();
  const view = { descriptors, describe, navigation };
  if (!Bar || !canBeWide) return render(<StackView {...view} state={state} />);

  const panes = panesOf(state.routes);
  const front = panes.at(-1);
  const item = wide && front?.kind === 'item' ? front : undefined;
  const list = wide && front?.kind !== 'page' ? panes.at(item ? -2 : -1) : undefined;
  const listName = list && listOf(list.routes[0]);
  const home = state.routes[0] && descriptors[state.routes[0].key];

  /** For a pane that covers another, once its own native stack has nothing to go back to. */
  function swipeBackOf(pane: Pane) {
    const covers = pane === front && pane !== panes[0] && !list;
    if (!covers || pane.routes.length > 1) return undefined;
    return () => navigation.goBack();
  }

  function placeOf(pane: Pane): PanePlace | null {
    if (!wide || pane.kind === 'page') return null;
    if (pane.kind === 'list') {
      return {
        kind: 'list',
        shown: pane === list,
        open: pane === list ? item?.routes[0] : undefined,
        close: () => navigation.dispatch(StackActions.pop(item?.routes.length)),
      };
    }
    return {
      kind: 'item',
      shown: pane === item,
      firstKey: pane.routes[0].key,
      lieBeside(lists) {
        const [own] = lists;
        if (own && !lists.some((name) => name === listName)) {
          navigation.dispatch((latest) => changeList(latest, pane, own));
        }
      },
    };
  }

  return render(
    <View className="flex-1 bg-page">
      {listName && home && (
        <NavigationProvider route={home.route} navigation={home.navigation}>
          <Bar
            current={tabOver(listName)}
            onSelect={(screen) => home.navigation.navigate(home.route.name, { screen })}
          />
        </NavigationProvider>
      )}
      <View className="flex-1">
        {panes.map((pane) => (
          <PaneView
            key={pane.routes[0].key}
            name={pane.routes[0].name}
            place={placeOf(pane)}
            shown={pane === front || pane === list}
            besideMap={listName === 'Shops'}
            onSwipeBack={swipeBackOf(pane)}
          >
            <StackView
              {...view}
              state={{ ...state, routes: pane.routes, index: pane.routes.length - 1 }}
            />
          </PaneView>
        ))}
      </View>
    </View>,
  );
}
