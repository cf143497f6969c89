import {
  CommonActions,
  StackRouter,
  type NavigationState,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import { isEqual } from '@/lib/objects';
import { isHome, isPushedList, panesOf, tabOver, type ListName, type Pane } from './panes';

export type StackState = StackNavigationState<ParamListBase>;

const upTo = (state: StackState, index: number): StackState => ({
  ...state,
  index,
  routes: state.routes.slice(0, index + 1),
});

/** Where in the stack the list lies that an action came from, or -1. */
function indexOfList({ routes }: StackState, source: string): number {
  const index = routes.findIndex(({ key }) => key === source);
  const name = routes[index]?.name;
  if (name) return isHome(name) || isPushedList(name) ? index : -1;
  // A tab's key is not in the stack.
  const front = panesOf(routes).findLast(({ kind }) => kind !== 'item');
  return front && isHome(front.routes[0].name) ? 0 : -1;
}

/** A stack in which what a list opens takes the place of what it had open. */
export const PaneRouter: typeof StackRouter = (options) => {
  const stack = StackRouter(options);
  return {
    ...stack,
    getStateForAction(state, action, config) {
      const list = action.source ? indexOfList(state, action.source) : -1;
      const open = state.routes[list + 1];
      if (action.type !== 'NAVIGATE' || list < 0 || !open) {
        return stack.getStateForAction(state, action, config);
      }
      const { name, params } = action.payload;
      return open.name === name && isEqual(open.params, params)
        ? upTo(state, list + 1)
        : stack.getStateForAction(upTo(state, list), action, config);
    },
  };
};

/** Puts another list beside an item, which stays as it is. */
export function changeList(state: NavigationState, item: Pane, list: ListName) {
  const screen = tabOver(list);
  const routes = [
    ...state.routes.slice(0, 1).map((home) => (screen ? { ...home, params: { screen } } : home)),
    ...(isPushedList(list) ? [{ name: list, key: `${list}-${item.routes[0].key}` }] : []),
    ...item.routes,
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
