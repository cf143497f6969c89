import { DEEPEST_TILE_ZOOM } from '@mendlane/domain';
import { GridLayer, Util, type Coords, type DoneCallback } from 'leaflet';
import { useEffect, useState } from 'react';
import { useLeafletView } from '@/hooks/discovery/useLeafletView';
import { useMapTile } from '@/hooks/discovery/useMapTiles';
import { TILE_POINTS, tileZoomAt } from '@/lib/discovery/mapTiles';
import { usePalette } from '@/theme/usePalette';
import { CANVAS_POINTS, drawTile } from './drawTile';

/** A square that Leaflet wants painted. It keeps the last zoom's in view until `done`. */
interface Slot {
  canvas: HTMLCanvasElement;
  coords: Coords;
  done: DoneCallback;
}

class CanvasGrid extends GridLayer {
  onSlot?: (slot: Slot) => void;

  protected override createTile(coords: Coords, done: DoneCallback) {
    const canvas = document.createElement('canvas');
    canvas.style.minWidth = canvas.style.minHeight = `${CANVAS_POINTS}px`;
    // A tall map reaches past the top of the world, where the ground would show as land.
    if (coords.y === 0) canvas.style.boxShadow = `0 -${TILE_POINTS}px var(--color-map-water)`;
    this.onSlot?.({ canvas, coords, done });
    return canvas;
  }
}

function BaseTile({ slot: { canvas, coords, done } }: { slot: Slot }) {
  const palette = usePalette();
  const z = Math.min(tileZoomAt(coords.z), DEEPEST_TILE_ZOOM);
  // Closer in than the data goes, a square shows a part of the deepest tile.
  const parts = 2 ** (tileZoomAt(coords.z) - z);
  const tile = useMapTile({ z, x: Math.floor(coords.x / parts), y: Math.floor(coords.y / parts) });

  useEffect(() => {
    if (!tile || !canvas.isConnected) return;
    drawTile(canvas, tile, { parts, column: coords.x % parts, row: coords.y % parts }, palette);
    done(undefined, canvas);
  }, [canvas, coords, done, tile, parts, palette]);

  return null;
}

/** Water and borders. A tile that cannot be had leaves plain land until it can. */
export function BaseTiles() {
  const { map } = useLeafletView();
  const [slots, setSlots] = useState<Slot[]>([]);

  useEffect(() => {
    const grid = new CanvasGrid({
      tileSize: TILE_POINTS,
      keepBuffer: 1,
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
    grid.onSlot = (slot) => setSlots((others) => [...others, slot]);
    grid.on('tileunload', ({ tile }: { tile: HTMLElement }) => {
      setSlots((all) => all.filter(({ canvas }) => canvas !== tile));
    });
    grid.addTo(map);
    return () => {
      grid.remove();
    };
  }, [map]);

  return slots.map((slot) => <BaseTile key={Util.stamp(slot.canvas)} slot={slot} />);
}
