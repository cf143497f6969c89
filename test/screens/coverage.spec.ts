import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { expect } from '@playwright/test';
import { inRoot } from '../../scripts/paths';
import { SCENES } from './catalogue';
import { test } from './fixtures';

/** ShopPricesScreen has the scene `shop-prices`. These go by other names. */
const SCENE_OF: Record<string, string> = {
  CannotBook: 'visitor-cannot-book',
  Code: 'sign-in-code',
  DeleteData: 'delete',
  Email: 'sign-in',
  Records: 'shop-records',
  Repair: 'repair-accepted',
  Sessions: 'signed-in-devices',
  ShopDetail: 'shop',
  ShopEdit: 'setting-basics',
  ShopPreview: 'own-shop-preview',
  ShopSetup: 'set-up-name',
  StaffRepair: 'job-checked-in',
  Stranded: 'drop-offs',
  Tag: 'tag-unknown',
};

test('every screen has a scene', () => {
  const wanted = readdirSync(inRoot('mobile/src/screens'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('Screen.tsx'))
    .map((file) => basename(file, 'Screen.tsx'))
    .map((screen) => SCENE_OF[screen] ?? screen.replace(/\B[A-Z]/g, '-$&').toLowerCase());

  expect(wanted).toContain('shop-prices');
  expect(wanted.filter((name) => !SCENES.some((scene) => scene.name === name))).toEqual([]);
});
