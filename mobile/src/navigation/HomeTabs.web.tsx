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
  // Shops is the slowest to draw.
  const prepared = state.routes.find(({ name }) => name === 'Shops' && !opened.includes(name));
  const drawn = state.routes.filter((route) => route === prepared || opened.includes(route.name));

  return render(
    <CurrentTab value={current?.key}>
      {!inPane && <Bar current={current?.name} onSelect={(tab) => navigation.navigate(tab)} />}
      <BrowserPages
        keys={drawn.map(({ key }) => key)}
        shown={current?.key}
        prepared={prepared?.key}
        descriptors={descriptors}
      />
    </CurrentTab>,
  );
}

export const { Screen: Tab } = createNavigatorFactory(HomeTabs)() as { Screen: unknown };
