import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState } from 'react';
import { useIsInPane } from '@/hooks/usePane';
import { BrowserPages } from './BrowserPages';
import type { HomeTabsProps } from './homeTabsProps';
import { CurrentTab, TabPage } from './TabPage';

/** A browser's tabs change at once. The phone's pager would slide them from the main thread. */
export function HomeTabs({ Bar, children }: HomeTabsProps) {
  const inPane = useIsInPane();
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, {
    children,
    // Back retraces every address.
    backBehavior: 'fullHistory',
    screenLayout: (screen) => <TabPage>{screen.children}</TabPage>,
  });
  const current = state.routes[state.index];
  const [opened, setOpened] = useState(current ? [current.name] : []);
  if (current && !opened.includes(current.name)) setOpened([...opened, current.name]);
  const keys = state.routes.filter(({ name }) => opened.includes(name)).map(({ key }) => key);

  return render(
    <CurrentTab value={current?.key}>
      {!inPane && <Bar current={current?.name} onSelect={(tab) => navigation.navigate(tab)} />}
      <BrowserPages keys={keys} shown={current?.key} descriptors={descriptors} />
    </CurrentTab>,
  );
}

export const { Screen: Tab } = createNavigatorFactory(HomeTabs)() as { Screen: unknown };
