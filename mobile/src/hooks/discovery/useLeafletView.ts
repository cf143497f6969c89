import type { Map as LeafletMap } from 'leaflet';
import { createContext, use } from 'react';
import type { Camera } from '@/lib/discovery/mapCamera';

export interface LeafletView {
  map: LeafletMap;
  camera: Camera;
}

export const LeafletContext = createContext<LeafletView | null>(null);

export function useLeafletView(): LeafletView {
  const view = use(LeafletContext);
  if (!view) throw new Error('A map layer must be inside BrowserMap.');
  return view;
}
