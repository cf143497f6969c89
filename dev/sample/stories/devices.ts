import type { SampleDevice } from './story';

/** What the customer test login owns. Several have been in more than once. */
export const DEVICES = {
  phone: { kind: 'smartphone', brand: 'Apple', model: 'iPhone 15 Pro', serial: 'G7KQ2M4XPL' },
  sparePhone: { kind: 'smartphone', brand: 'Google', model: 'Pixel 7a' },
  macbook: { kind: 'macbook', brand: 'Apple', model: 'MacBook Air M2', serial: 'FVHJ40TQ6L' },
  laptop: { kind: 'laptop', brand: 'Lenovo', model: 'ThinkPad X1 Carbon', serial: 'PF3ZK81D' },
  tablet: { kind: 'tablet', brand: 'Apple', model: 'iPad Air', serial: 'DMPX71HCQ1' },
  console: { kind: 'console', brand: 'Nintendo', model: 'Switch OLED', serial: 'XTW10482276' },
  watch: { kind: 'smartwatch', brand: 'Garmin', model: 'Forerunner 265' },
  desktop: { kind: 'desktop', brand: 'Dell', model: 'XPS 8950', serial: '7HQ2LN3' },
  headphones: { kind: 'other', brand: 'Sony', model: 'WH-1000XM4' },
} satisfies Record<string, SampleDevice>;
