import { useQuery } from '@tanstack/react-query';
import type { ShopMapProps } from '@/lib/discovery/mapProps';
import { MapGround } from './MapGround';

const loadMapCode = async () => ({ Map: (await import('./browser/BrowserMap')).BrowserMap });

export function ShopMap(props: ShopMapProps) {
  // Unlike React's `lazy`, a query survives a failed download and tries again once back online.
  const { data: code } = useQuery({
    queryKey: ['mapCode'],
    queryFn: loadMapCode,
    staleTime: Infinity,
  });
  return (
    <MapGround label={props.label}>
      {(size) => code && <code.Map {...props} size={size} />}
    </MapGround>
  );
}
