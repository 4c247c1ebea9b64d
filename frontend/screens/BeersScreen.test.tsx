import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { getProfile } from '../services/database/profile';
import { pressButton, pressTab, typeInto } from '../test/interactions';
import { renderApp, type RenderOptions } from '../test/renderApp';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const HOUR_MS = 3_600_000;

async function renderBeersScreen(options?: RenderOptions) {
  const phone = await renderApp(options);
  await pressTab('Beers');
  await screen.findByText('Beers nearby');
  return phone;
}

async function openBeerSheet(beerName: string) {
  fireEvent.press(await screen.findByText(beerName));
  await screen.findByRole('button', { name: 'Set as favourite' });
}

describe('Home', () => {
  test('lists the three nearest venues', async () => {
    await renderApp();

    expect(await screen.findByText('350 m · Harbour IPA')).toBeOnTheScreen();
    expect(screen.getByText('Copper & Crane')).toBeOnTheScreen();
    expect(screen.queryByText('The Finish Line')).toBeNull();
  });

  test('opens Beers nearby on the pressed venue without another search', async () => {
    const { server } = await renderApp();

    fireEvent.press(await screen.findByText('The Lock Keeper'));

    expect(await screen.findByRole('radio', { name: /The Lock Keeper/ })).toBeChecked();
    expect(server.requests.filter(({ path }) => path === '/venues')).toHaveLength(1);
  });

  test('asks for location only after a press', async () => {
    await renderApp({ prepare: ({ controls }) => controls.location.setPermission('undetermined') });

    await pressButton('Allow location');

    expect(await screen.findByText('Hop House')).toBeOnTheScreen();
  });
});

describe('Beers nearby', () => {
  test('selects the row of a pressed pin', async () => {
    await renderBeersScreen();

    await pressButton('Copper & Crane on the map');

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Copper & Crane/);
  });

  test('gives distances in the units of the profile', async () => {
    await renderBeersScreen({ profile: { units: 'mi' } });

    expect(
      await screen.findByRole('radio', { name: '2. The Lock Keeper, 0.5 mi' }),
    ).toBeOnTheScreen();
  });

  test('shows the age of the cache while offline and refreshes on reconnection', async () => {
    const { controls } = await renderBeersScreen();
    await screen.findByText('Harbour IPA');
    controls.clock.advance(2 * HOUR_MS);

    act(() => controls.network.setValue(false));
    expect(await screen.findByText('Offline · 2 h ago')).toBeOnTheScreen();

    act(() => controls.network.setValue(true));
    await waitFor(() => expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen());
  });

  test('links to settings when location is denied', async () => {
    const { controls } = await renderBeersScreen({
      prepare: (phone) => phone.controls.location.setPermission('denied'),
    });

    await pressButton('Open settings');

    expect(controls.location.getStatus().settingsOpenCount).toBe(1);
  });

  test('recovers from an unavailable service on retry', async () => {
    const { server } = await renderBeersScreen({
      prepare: (phone) => phone.server.setFault(({ path }) => (path === '/venues' ? 503 : null)),
    });
    await screen.findByText('Beer service unavailable');
    server.setFault(null);

    await pressButton('Try again');

    expect(await screen.findByText('Harbour IPA')).toBeOnTheScreen();
  });

  test('leaves no cached venues after sign-out', async () => {
    const { session } = await renderBeersScreen();
    await screen.findByText('Harbour IPA');

    await act(() => session.signOut());

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^venue/));
  });
});

describe('the beer sheet', () => {
  test('shows how far the typed calories take to run off', async () => {
    await renderBeersScreen();
    await openBeerSheet('Harbour IPA');

    // 80 kg at 10 km/h burn 924 kcal an hour.
    await typeInto('Calories per serving', '462');

    expect(await screen.findByText('5.0 km')).toBeOnTheScreen();
  });

  test('saves the beer with the chosen serving as the favourite', async () => {
    const { account } = await renderBeersScreen();
    await openBeerSheet('Harbour IPA');

    fireEvent.press(screen.getByRole('radio', { name: '568' }));
    await pressButton('Set as favourite');

    await screen.findByText(/^Your favourite/);
    expect((await account.database.read(getProfile))?.favouriteBeer).toEqual({
      name: 'Harbour IPA',
      brewery: 'Acme Brewing',
      abv: 6.2,
      externalId: '1',
      servingMl: 568,
      kcalPerServing: 298,
    });
  });

  test('keeps the typed calories when the save fails', async () => {
    const { sqlite } = await renderBeersScreen();
    await openBeerSheet('Harbour IPA');
    await typeInto('Calories per serving', '200');
    sqlite.setWriteFailure(true);

    await pressButton('Set as favourite');

    expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Calories per serving')).toHaveDisplayValue('200');
  });

  test('opens the venue in the maps app', async () => {
    await renderBeersScreen();
    await openBeerSheet('Towpath Pale');

    await pressButton('Open in Maps');

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('q=The%20Lock%20Keeper'));
  });
});
