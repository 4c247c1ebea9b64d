import type { Page } from '@playwright/test';

import { listVenues } from '../../dev/inMemoryApi/beers';
import { getLoopPosition } from '../../dev/standIns/loop';
import { expect, test } from '../support/scenes';

const HOUR_MS = 3_600_000;
const VENUES_URL = '**/venues?*';
const SAMPLE_BODY = listVenues(getLoopPosition(0));

function openBeersTab(page: Page) {
  return page.getByRole('tab', { name: 'Beers' }).click();
}

function answerVenues(page: Page, json: object, status = 200) {
  return page.route(VENUES_URL, (route) => route.fulfill({ status, json }));
}

test('beers', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await openBeersTab(page);
  await page.getByRole('button', { name: /^Harbour IPA/ }).waitFor();
  await captureScene('beers-filled', { includeSmall: true });

  await page.getByRole('button', { name: /^Harbour IPA/ }).click();
  await captureScene('beers-sheet', { includeSmall: true });
  await page.getByRole('button', { name: 'Set as favourite' }).click();

  await page.getByRole('button', { name: /^Clear Head Lager/ }).click();
  await page.getByRole('button', { name: 'Set as favourite' }).click();
  await captureScene('beers-sheet-calories-missing');
});

test('beers offline with a cache', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await page.getByText('Data provided by Untappd').waitFor();
  await phone.controls.clock.advance(2 * HOUR_MS);
  await phone.controls.network.setValue(false);
  await page.getByText('Data provided by Untappd').scrollIntoViewIfNeeded();
  await captureScene('beers-home-offline-cached');
  await openBeersTab(page);
  await captureScene('beers-offline-cached', { includeSmall: true });
});

test('beers from the last known position', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await page.getByText('Data provided by Untappd').waitFor();
  await phone.controls.location.setHasSignal(false);
  await phone.relaunch();
  await page.getByText('Last known location').scrollIntoViewIfNeeded();
  await captureScene('beers-home-last-position');
  await openBeersTab(page);
  await captureScene('beers-last-position', { includeSmall: true });
});

test('beers with a cache that cannot be read', async ({ page, phone, account, captureScene }) => {
  await page.evaluate(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('venueSearch')) throw new Error('simulated read failure');
      return getItem.call(this, key);
    };
  });
  await phone.signIn(account);
  await page.getByText('Beers didn’t load').waitFor();
  await captureScene('beers-home-error');
  await openBeersTab(page);
  await captureScene('beers-error');
});

test('beers with long names', async ({ page, phone, account, captureScene }) => {
  const longBeer = {
    externalId: '9',
    name: 'Barrel-Aged Imperial Chocolate Hazelnut Pastry Stout (2026 Edition)',
    brewery: 'Brasserie de l’Abbaye Notre-Dame des Quatre Vents',
    abv: 14.5,
    rating: 4.68,
  };
  const venues = SAMPLE_BODY.venues.map((venue) => ({
    ...venue,
    name: `${venue.name} Craft Beer Kitchen, Bottle Shop and Riverside Taproom`,
    topBeers: [longBeer],
  }));
  await answerVenues(page, { ...SAMPLE_BODY, venues });
  await account.updateProfile({ units: 'mi' });
  await phone.signIn(account);
  await openBeersTab(page);
  await captureScene('beers-long-names', { includeSmall: true });
  await page
    .getByRole('button', { name: /^Barrel-Aged/ })
    .first()
    .click();
  await captureScene('beers-sheet-long-names', { includeSmall: true });
});

test('beers loading', async ({ page, phone, account, captureScene }) => {
  await page.route(VENUES_URL, () => undefined);
  await phone.signIn(account);
  await openBeersTab(page);
  await captureScene('beers-loading');
});

const SERVER_SCENES = [
  { name: 'empty', status: 200, body: { ...SAMPLE_BODY, venues: [] } },
  { name: 'unavailable', status: 503, body: { code: 'beer_service_unavailable' } },
  { name: 'not-configured', status: 503, body: { code: 'beer_service_not_configured' } },
];

for (const { name, status, body } of SERVER_SCENES) {
  test(`beers ${name}`, async ({ page, phone, account, captureScene }) => {
    await answerVenues(page, body, status);
    await phone.signIn(account);
    await page.getByText(/Nothing nearby yet|Beer service unavailable/).waitFor();
    await captureScene(`beers-home-${name}`);
    await openBeersTab(page);
    await captureScene(`beers-${name}`);
  });
}

test('beers without location or connection', async ({ page, phone, account, captureScene }) => {
  async function captureRelaunch(name: string, title: string) {
    await phone.relaunch();
    await expect(page.getByText(title, { exact: true })).toBeVisible();
    await captureScene(`beers-home-${name}`);
    await openBeersTab(page);
    await captureScene(`beers-${name}`);
  }
  await phone.controls.location.setPermission('denied');
  await phone.signIn(account);
  await page.getByText('Beers near me').waitFor();
  await captureRelaunch('denied', 'Location access is off');

  await phone.controls.location.setPermission('undetermined');
  await captureRelaunch('location-unasked', 'Find good beer close by');

  await phone.controls.location.setPermission('disabled');
  await captureRelaunch('location-off', 'Location is switched off');

  await phone.controls.location.setPermission('always');
  await phone.controls.location.setHasSignal(false);
  await captureRelaunch('no-position', 'We can’t find where you are');

  await phone.controls.network.setValue(false);
  await captureRelaunch('offline', 'Offline');
});

test('beer picker', async ({ page, phone, account, captureScene }) => {
  await phone.signIn(account);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Favourite beer/ }).click();
  await captureScene('beer-picker', { includeSmall: true });

  await page.getByLabel('Search beers').fill('ipa');
  await page.getByRole('button', { name: /^Second Wind IPA/ }).waitFor();
  await captureScene('beer-picker-results');
  await page.getByText('Cooldown IPA').click();
  await captureScene('beer-picker-low-alcohol', { includeSmall: true });
  await page.getByLabel('Calories per serving').fill('62');
  await page.getByRole('button', { name: 'Use this beer' }).click();
  await captureScene('beer-picker-chosen');

  await page.getByLabel('Search beers').fill('Grandad’s home brew');
  await page.getByText(/no beer by that name/).waitFor();
  await captureScene('beer-picker-no-results');
  await page.getByRole('button', { name: 'Enter a beer by hand' }).click();
  await page.getByRole('button', { name: 'Use this beer' }).click();
  await captureScene('beer-picker-by-hand', { includeSmall: true });
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.controls.network.setValue(false);
  await page.getByLabel('Search beers').fill('lager');
  await captureScene('beer-picker-offline');
});
