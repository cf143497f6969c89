import { WITH_MOTION } from '../support/browser';
import { expect, test } from '../support/fixtures';

test('a sheet asks before it drops typed text, and only then', async ({ given, open }) => {
  const page = await open(await given.customer(), { path: 'devices', ...WITH_MOTION });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const model = page.getByLabel('Model', { exact: true });
  await press('Add a device');
  await press('Not now');
  await expect(model).toBeHidden();

  await press('Add a device');
  await model.fill('Pixel 9');
  await press('Not now');
  await press('Keep editing');
  await expect(model).toHaveValue('Pixel 9');
  await press('Close');
  await press('Discard');
  await expect(model).toBeHidden();
});
