import { expect, type Page } from '@playwright/test';
import { SCENES } from '../catalogue';
import { test } from '../fixtures';
import { finishLoading, settle, skeletons } from '../settle';
import { abandonSheet, enterScene, expectText, openSheet, urlOf } from '../visit';
import { shoot, shootEveryLook } from './camera';
import { stallApi } from './stall-api';
import { goOffline } from '../../support/steps';

test.use({ isWatched: true });

/** Sends a sheet as it stands. Its own checks stop it, or else the server fails. */
async function shootFailedSheet(page: Page, name: string, confirm: string) {
  const sheet = page.getByRole('dialog');
  const [busy, alert] = [sheet.locator('[aria-busy=true]'), sheet.getByRole('alert').first()];
  const api = await stallApi(page);
  await sheet.getByRole('button', { name: confirm, exact: true }).click();
  await expect(busy.or(alert).first()).toBeVisible();
  if (await busy.isVisible()) await shoot(page, name, 'loading');
  api.fail();
  await expect(alert).toBeVisible();
  await shoot(page, name, 'error');
  await api.restore();
}

for (const scene of SCENES) {
  const { name, empty } = scene;

  test(name, async ({ world, pageFor, browserErrors }) => {
    browserErrors.allow(/./);
    const page = await pageFor(scene);
    await enterScene(page, world, scene);
    await shootEveryLook(page, world, name);

    for (const sheet of scene.sheets ?? []) {
      const sheetName = `${name}--${sheet.name}`;
      await settle(page);
      await openSheet(page, world, sheet);
      await shootEveryLook(page, world, sheetName);
      if (sheet.confirm) await shootFailedSheet(page, sheetName, sheet.confirm);
      await abandonSheet(page, sheet);
    }

    if (scene.who && !scene.fleeting) {
      await goOffline(page);
      await expectText(page, /^You’re offline/);
      await shoot(page, name, 'offline');
    }
    await page.close();

    if (empty) {
      const bare = await pageFor({ ...scene, ...empty });
      await enterScene(bare, world, { ...scene, ...empty });
      await finishLoading(bare);
      await shoot(bare, name, 'empty');
    }

    if (scene.fetches) {
      const waiting = await pageFor(scene);
      const api = await stallApi(waiting);
      await waiting.goto(await urlOf(world, scene.path));
      await expect(skeletons(waiting).first()).toBeVisible();
      await shoot(waiting, name, 'loading');
      api.fail();
      await expectText(waiting, 'Try again');
      await shoot(waiting, name, 'error');
    }
  });
}
