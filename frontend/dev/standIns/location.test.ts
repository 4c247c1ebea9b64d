import { calculateDistanceM, calculatePathDistanceM } from '../../domain/geo';
import type { LocationFix } from '../../domain/models';
import { createStandInServices } from '.';
import { START_TIME_MS } from './clock';
import { createMemoryStorage } from './persistentState';
import { createSqlJsDatabase } from './sqlJsDatabase';

function createPhone(storage = createMemoryStorage()) {
  const phone = createStandInServices({ database: createSqlJsDatabase(), fetch, storage });
  const fixes: LocationFix[] = [];
  phone.device.location.setFixHandler(async (batch) => void fixes.push(...batch));
  return { ...phone, fixes };
}

test('completes one 5,250 m lap in 30 minutes at the default speed', async () => {
  const { device, controls, fixes } = createPhone();
  await device.location.startTracking();

  await controls.location.run({ durationSec: 1800 });

  expect(calculatePathDistanceM(fixes)).toBeCloseTo(5250, -1);
  expect(calculateDistanceM(fixes[0]!, fixes[1800]!)).toBeLessThan(0.01);
  expect(device.clock.getNowMs()).toBe(START_TIME_MS + 1_800_000);
});

test('delivers no fix before tracking starts', async () => {
  const { controls, fixes } = createPhone();

  await controls.location.run({ durationSec: 10 });

  expect(fixes).toEqual([]);
});

test('keeps the clock, permission and position across a relaunch', async () => {
  const storage = createMemoryStorage();
  const first = createPhone(storage);
  first.controls.location.setPermission('whileUsing');
  await first.controls.location.run({ durationSec: 60 });

  const { device } = createPhone(storage);

  expect(device.clock.getNowMs()).toBe(START_TIME_MS + 60_000);
  expect(await device.location.getPermission()).toBe('whileUsing');
  expect(await device.location.getCurrentPosition()).toEqual(
    await first.device.location.getCurrentPosition(),
  );
});
