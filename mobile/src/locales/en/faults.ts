import type { DeviceKind } from '@mendlane/domain';

const screen = { label: 'Cracked screen', sentence: 'The screen is cracked.' };
const battery = { label: 'Weak battery', sentence: 'The battery runs down quickly.' };
const charging = { label: 'Won’t charge', sentence: 'It won’t charge.' };
const power = { label: 'Won’t turn on', sentence: 'It won’t turn on.' };
const liquid = { label: 'Liquid damage', sentence: 'Liquid has got into it.' };
const camera = { label: 'Camera', sentence: 'The camera doesn’t work properly.' };
const sound = { label: 'Sound', sentence: 'The sound is missing or distorted.' };
const keyboard = { label: 'Keyboard', sentence: 'Some keys don’t work.' };
const heat = { label: 'Overheating', sentence: 'It runs hot and the fan is loud.' };
const slow = { label: 'Very slow', sentence: 'It has become very slow.' };
const picture = { label: 'No picture', sentence: 'It turns on but shows no picture.' };
const controller = { label: 'Stick drift', sentence: 'A control stick drifts.' };
const games = { label: 'Won’t read games', sentence: 'It won’t read discs or game cards.' };
const buttons = { label: 'Buttons', sentence: 'A button is stuck or doesn’t respond.' };

const portable = [screen, battery, charging, power, keyboard, liquid, heat, slow];
const general = [power, charging, liquid, sound, buttons];

export const faults = {
  smartphone: [screen, battery, charging, power, liquid, camera, sound],
  tablet: [screen, battery, charging, power, liquid, buttons],
  laptop: portable,
  macbook: portable,
  desktop: [power, picture, slow, heat, sound],
  smartwatch: [screen, battery, charging, liquid, buttons],
  console: [picture, power, heat, controller, games],
  other: general,
  unknown: general,
} satisfies Record<DeviceKind | 'unknown', unknown>;
