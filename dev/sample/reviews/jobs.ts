import type { DeviceKind, Service } from '@mendlane/domain';

const device = (kind: DeviceKind, brand: string, model: string) => ({ kind, brand, model });

const job = (
  on: ReturnType<typeof device>,
  service: Service,
  amountMinor: number,
  issue: string,
  workDone: string,
) => ({ device: on, service, amountMinor, issue, workDone });

/** Everyday repairs, for reviews to be about. */
export const JOBS = {
  screen: job(
    device('smartphone', 'Apple', 'iPhone 12'),
    'screen',
    12900,
    'The screen cracked when I dropped it.',
    'Screen replacement',
  ),
  battery: job(
    device('smartphone', 'Google', 'Pixel 6a'),
    'battery',
    7900,
    'The battery is flat by lunchtime.',
    'Battery replacement',
  ),
  port: job(
    device('smartphone', 'Samsung', 'Galaxy A53'),
    'charging',
    6900,
    'It charges only if I hold the cable.',
    'Charging port replacement',
  ),
  spill: job(
    device('macbook', 'Apple', 'MacBook Air M1'),
    'liquid',
    28000,
    'Tea went over the keyboard, and it won’t start.',
    'Board cleaning and repair',
  ),
  fan: job(
    device('laptop', 'HP', 'Envy 14'),
    'heat',
    8500,
    'It gets very hot and the fan rattles.',
    'New fan and thermal paste',
  ),
  hdmi: job(
    device('console', 'Microsoft', 'Xbox Series S'),
    'picture',
    9900,
    'No picture since the cable was yanked.',
    'HDMI port replacement',
  ),
  watch: job(
    device('smartwatch', 'Apple', 'Watch SE'),
    'battery',
    6500,
    'It no longer lasts a day.',
    'Battery replacement and new seal',
  ),
};
