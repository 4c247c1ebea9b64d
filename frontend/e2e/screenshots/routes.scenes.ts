import { getLoopPosition } from '../../dev/standIns/loop';
import { encodePolyline } from '../../domain/polyline';
import { expect, test } from '../support/scenes';

function encodeLoopPart(distanceM: number): string {
  return encodePolyline(
    Array.from({ length: 60 }, (_, index) => getLoopPosition((index / 59) * distanceM)),
  );
}

test('routes', async ({ page, phone, account, captureScene }) => {
  await account.createRoute({ name: 'River loop', createdAtMs: Date.UTC(2027, 0, 3) });
  await account.createRoute({
    name: 'Towpath to the old brewery and back home',
    distanceM: 21_100,
    polyline: encodeLoopPart(3900),
    createdAtMs: Date.UTC(2027, 0, 2),
  });
  await account.createRoute({
    name: 'Park sprint',
    distanceM: 1600,
    polyline: encodeLoopPart(1600),
    createdAtMs: Date.UTC(2027, 0, 1),
  });
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Routes' }).click();
  await expect(page.getByRole('heading', { name: 'River loop' })).toBeVisible();
  await captureScene('routes-filled', { includeSmall: true });

  await page.getByRole('button', { name: 'More for River loop' }).click();
  await captureScene('routes-menu');
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScene('routes-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.controls.network.setValue(false);
  await page.getByRole('button', { name: 'More for River loop' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByLabel('Route name').fill('');
  await page.getByRole('button', { name: 'Save name' }).click();
  await captureScene('routes-rename-error', { includeSmall: true });
  await page.getByLabel('Route name').fill('Canal loop');
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScene('routes-offline');

  await page.route('**/routes/*', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_field', message: '', field: null } }),
  );
  await phone.controls.network.setValue(true);
  await expect(page.getByRole('button', { name: 'Retry all' })).toBeVisible();
  await captureScene('routes-failed');
});

test('routes without a route', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Routes' }).click();
  await expect(page.getByText('No routes yet')).toBeVisible();
  await captureScene('routes-empty', { includeSmall: true });
});

test('routes on a new phone', async ({ page, phone, account, captureScene }) => {
  await page.route('**/routes?*', () => undefined);
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Routes' }).click();
  await expect(page.getByText('Restoring your routes…')).toBeVisible();
  await captureScene('routes-restoring');
});
