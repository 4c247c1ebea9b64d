import { act, screen, userEvent } from '@testing-library/react-native';

import type { HealthPermission } from '../services/device/health';
import { pressButton } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import type { SignedInPhone } from '../test/testPhone';

async function openImportScreen(
  permission: HealthPermission,
  prepare?: (app: SignedInPhone) => unknown,
) {
  const app = await renderApp({
    prepare: (phone) => {
      phone.controls.health.setPermission(permission);
      phone.controls.health.addSampleWorkouts();
      return prepare?.(phone);
    },
  });
  await pressButton('Settings');
  await pressButton(/Import from Health/);
  return app;
}

it('links to the store’s settings when access is denied', async () => {
  const { controls } = await openImportScreen('denied');

  await pressButton('Open Apple Health');

  expect(controls.health.getStatus().settingsOpenCount).toBe(1);
});

it('lists the workouts on return from granting access in the settings', async () => {
  const { controls } = await openImportScreen('denied');
  await screen.findByText('Apple Health isn’t connected');

  act(() => controls.foreground.setValue(false));
  controls.health.setPermission('granted');
  act(() => controls.foreground.setValue(true));

  expect(await screen.findByRole('button', { name: 'Import 4 workouts' })).toBeOnTheScreen();
});

it('offers a retry when the store cannot be read', async () => {
  const { controls } = await openImportScreen('granted', (app) =>
    app.controls.health.setFailure('read'),
  );
  await screen.findByText('We couldn’t read Apple Health');
  controls.health.setFailure(null);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Import 4 workouts' })).toBeOnTheScreen();
});

it('shows a failed save and keeps the workouts on offer', async () => {
  const { sqlite } = await openImportScreen('granted');
  const importButton = await screen.findByRole('button', { name: 'Import 4 workouts' });
  sqlite.setWriteFailure(true);

  await userEvent.press(importButton);

  expect(await screen.findByText(/We couldn’t import everything/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 4 workouts' })).toBeEnabled();
});

it('offers nothing until the history has been restored', async () => {
  await openImportScreen('granted', async ({ account, controls }) => {
    await account.sync.syncNow();
    controls.network.setValue(false);
    await account.database.write((sql) => sql.run('DELETE FROM pull_cursors'));
  });

  expect(await screen.findByText('Your history is still arriving')).toBeOnTheScreen();
});
