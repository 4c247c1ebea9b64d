/**
 * February 2027 for one runner of 176 lb (79.8 kg) who uses miles, through the screens only.
 * Expected calories are MET x 1.05 x 79.8 kg x hours.
 */
import { createEmail } from './support/account';
import { addMachineWorkout, deleteWorkout, enterBeer, saveRoute } from './support/forms';
import { openProgress, openTab, pressSettingsRow } from './support/navigation';
import { signInThroughForm } from './support/onboarding';
import type { Phone } from './support/phone';
import { finishRun, getButton, getMetric, pressStart, saveRun, startRun } from './support/run';
import { expect, test } from './support/test';

const KILOMETRES_PER_MILE = 1.609344;

const EXPECTED_HISTORY_ROWS = [
  'Elliptical Today · 40 min 1.0 beer',
  'Morning run 16 Feb · 4.50 mi · 45:00 3.0 beers',
  'Bike 13 Feb · 10.00 mi · 40 min 2.5 beers',
  'Lunch run 8 Feb · 3.50 mi · 30:00 2.5 beers',
  'Treadmill 3 Feb · 3.10 mi · 40 min 2.0 beers',
  'Evening run 1 Feb · 3.00 mi · 30:00 2.5 beers',
];

const SELECT_WORKOUTS = `
  SELECT workout_type::text, round(distance_m::numeric / 1609.344, 2)::float8 AS miles, duration_sec, calories,
         beers_earned::float8, notes, route_id IS NOT NULL AS has_route,
         point_count = (SELECT coalesce(sum(cardinality(lats)), 0) FROM track_chunks
                        WHERE workout_id = workouts.id) AS has_every_point
  FROM workouts JOIN users ON users.id = user_id WHERE email = $1 ORDER BY started_at`;

function runAtSpeed({ controls }: Phone, durationMin: number, speedMph: number) {
  return controls.location.run({
    durationSec: durationMin * 60,
    speedKmh: speedMph * KILOMETRES_PER_MILE,
    batchSize: 300,
  });
}

async function launchOnNewPhone(phone: Phone, isoTime: string, email: string) {
  await phone.controls.clock.setNow(Date.parse(isoTime));
  await phone.controls.location.setPermission('undetermined');
  await phone.launch();
  await signInThroughForm(phone.page, email);
}

async function completeOnboarding({ page }: Phone) {
  await page.getByRole('radio', { name: 'lb · ft' }).click();
  await page.getByLabel('Weight').fill('176');
  await page.getByLabel('Height').fill('5');
  await page.getByLabel('Inches').fill('11');
  await page.getByLabel('Age', { exact: true }).fill('34');
  await page.getByRole('radio', { name: 'Other' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await enterBeer(page, 'Garden Pale', '160');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  await getButton(page, 'Continue').click();
}

async function editWorkout({ page }: Phone, title: string, label: string, text: string) {
  await page.getByRole('button', { name: title }).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel(label).fill(text);
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Back').click();
}

async function expectWeekTotal({ page }: Phone, beersText: string, detailsText: string) {
  await openTab(page, 'Home');
  const card = page.getByRole('button', { name: 'Earned this week' });
  await expect(card.getByText(beersText, { exact: true })).toBeVisible();
  await expect(card).toContainText(detailsText);
}

async function expectMonthTotals({ page }: Phone) {
  await openTab(page, 'History');
  // The list recycles its rows, so their DOM order is not their order on the screen.
  for (const name of EXPECTED_HISTORY_ROWS) await expect(getButton(page, name)).toBeVisible();
  await expect(page.getByRole('button', { name: /beers?$/ })).toHaveCount(6);

  await openTab(page, 'Routes');
  await expect(page.getByRole('heading', { name: 'Park loop' })).toBeVisible();

  await openProgress(page);
  await page.getByRole('radio', { name: 'Month' }).click();
  for (const name of ['Earned: 13.5 beers', 'Distance: 24.10 mi', 'Time: 3 h 45 min']) {
    await expect(page.getByRole('radio', { name })).toBeVisible();
  }
  await expect(page.getByText('6 workouts · 2,536 kcal')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Longest run' })).toContainText('4.50 mi');
}

test('a month of use ends with the same totals on two phones and the server', async ({
  page,
  phone,
  database,
  createPhone,
}) => {
  test.slow();
  const email = createEmail();
  const listServerWorkouts = async () =>
    (await database.query(SELECT_WORKOUTS, [email])).map(Object.values);

  await test.step('week 1: sign-up, a run saved as a route, an edited workout', async () => {
    await launchOnNewPhone(phone, '2027-02-01T18:00Z', email);
    await completeOnboarding(phone);
    await startRun(phone);
    await runAtSpeed(phone, 30, 6);
    await finishRun(phone);
    await expect(getMetric(page, 'Avg pace /mi: 10:00')).toBeVisible();
    await saveRoute(page, 'Park loop');
    await saveRun(phone);

    await phone.reopen('2027-02-03T19:00Z');
    await addMachineWorkout(page, { machine: 'Treadmill', durationMin: '40', distance: '3.1' });
    await expectWeekTotal(phone, '5.5 beers', '2 workouts · 6.10 mi · 914 kcal');
    await editWorkout(phone, 'Treadmill', 'Calories on the machine', '350');
    await expectWeekTotal(phone, '4.5 beers', '2 workouts · 6.10 mi · 761 kcal');
    await expect.poll(listServerWorkouts).toHaveLength(2);
  });

  await test.step('week 2: offline, across a relaunch', async () => {
    await phone.controls.network.setValue(false);
    await phone.reopen('2027-02-08T12:00Z');
    await expectWeekTotal(phone, '0 beers', 'Your week starts with one workout');
    await openTab(page, 'Routes');
    await getButton(page, 'Run this route: Park loop').click();
    await pressStart(phone);
    await runAtSpeed(phone, 30, 7);
    await finishRun(phone);
    await saveRun(phone);

    await phone.reopen('2027-02-10T19:00Z');
    await addMachineWorkout(page, { machine: 'Rowing', durationMin: '20', calories: '320' });
    await phone.relaunch();
    await phone.reopen('2027-02-13T10:00Z');
    await addMachineWorkout(page, { machine: 'Bike', durationMin: '40', distance: '10' });
    await expect(page.getByRole('button', { name: 'Waiting to sync' })).toHaveCount(3);
    await expectWeekTotal(phone, '7.0 beers', '3 workouts · 13.50 mi · 1,200 kcal');

    await phone.controls.network.setValue(true);
    await expect.poll(listServerWorkouts).toHaveLength(5);
  });

  await test.step('week 3: a new favourite beer and a killed run', async () => {
    await phone.reopen('2027-02-16T07:00Z');
    await pressSettingsRow(page, 'Favourite beer');
    await enterBeer(page, 'Night Stout', '200');
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();

    await startRun(phone);
    await runAtSpeed(phone, 15, 6);
    await phone.kill();
    await phone.controls.clock.advance(10 * 60_000);
    await phone.launch();
    await getButton(page, 'Resume run').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await runAtSpeed(phone, 30, 6);
    await finishRun(phone);
    await saveRun(phone);
    await expectWeekTotal(phone, '3.0 beers', '1 workout · 4.50 mi · 616 kcal');
  });

  const secondPhone = await createPhone();
  await test.step('week 4: a second phone deletes, edits and adds', async () => {
    await launchOnNewPhone(secondPhone, '2027-02-28T17:00Z', email);
    await expect(secondPhone.page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
    await getButton(secondPhone.page, 'Continue').click();
    await openTab(secondPhone.page, 'History');
    await secondPhone.page.getByRole('button', { name: 'Rowing' }).click();
    await deleteWorkout(secondPhone.page);
    await editWorkout(secondPhone, 'Lunch run', 'Notes', 'Windy');
    await addMachineWorkout(secondPhone.page, { machine: 'Elliptical', durationMin: '40' });
  });

  await test.step('the server and both phones agree', async () => {
    await expect.poll(listServerWorkouts).toEqual([
      // Type, miles, seconds, kcal, beers, notes, has a route, has every point
      ['run', 3, 1800, 411, 2.5, null, false, true],
      ['treadmill', 3.1, 2400, 350, 2, null, false, true],
      ['run', 3.5, 1800, 461, 2.5, 'Windy', true, true],
      ['bike', 10, 2400, 419, 2.5, null, false, true],
      ['run', 4.5, 2700, 616, 3, null, false, true],
      ['elliptical', null, 2400, 279, 1, null, false, true],
    ]);
    await phone.reopen('2027-02-28T18:00Z');
    await expectMonthTotals(phone);
    await expectMonthTotals(secondPhone);
  });
});
