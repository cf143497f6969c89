import type { NativeStackView } from '@react-navigation/native-stack';
import type { ComponentProps } from 'react';
import { BrowserPages } from './BrowserPages';

/** React Navigation's own view brings headers, which no screen uses, and measures itself for them. */
export function StackView({ state, descriptors }: ComponentProps<typeof NativeStackView>) {
  const keys = state.routes.map(({ key }) => key);
  return <BrowserPages keys={keys} shown={keys[state.index]} descriptors={descriptors} />;
}
