import { sentSize } from '@/lib/photoSize';
import { FITTED, keptOnStage, zoomedTo } from '@/lib/repairs/zoom';

test('zooming keeps the focus still, from fitted to four times', () => {
  expect(zoomedTo(2, FITTED, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
  expect(zoomedTo(9, FITTED).scale).toBe(4);
  expect(zoomedTo(0.2, FITTED).scale).toBe(1);
});

test('a photo is dragged only as far as it overflows', () => {
  const dragged = { scale: 2, x: 900, y: 900 };
  expect(keptOnStage(dragged, { width: 1600, height: 1200 }, { width: 400, height: 800 })).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

test('a sliver keeps a pixel of its short side', () => {
  expect(sentSize({ width: 9000, height: 2 })).toEqual({ width: 1600, height: 1 });
});
