import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AccountContext } from '../contexts/AccountContext';
import { ServicesContext } from '../contexts/ServicesContext';
import { createInMemoryApi } from '../dev/inMemoryApi';
import type { Beer } from '../domain/models';
import { pressButton, typeInto } from '../test/interactions';
import { createSignedInPhone } from '../test/testPhone';
import { BeerPicker } from './BeerPicker';

const SEARCH_WAIT_OPTIONS = { timeout: 10_000 };

async function renderPicker({ isOnline = true } = {}) {
  const phone = await createSignedInPhone(createInMemoryApi());
  phone.controls.network.setValue(isOnline);
  const onChange = jest.fn();
  render(
    <ServicesContext value={phone}>
      <QueryClientProvider client={phone.queryClient}>
        <AccountContext value={phone.account}>
          <BeerPicker value={null} onChange={onChange} />
        </AccountContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { onChange, server: phone.server };
}

async function confirmBeer(onChange: jest.Mock): Promise<Beer> {
  await pressButton('Use this beer');
  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
  return onChange.mock.calls[0][0];
}

test('searches once when typing pauses', async () => {
  const { server } = await renderPicker();

  for (const text of ['ha', 'har', 'harb']) await typeInto('Search beers', text);

  await screen.findByText('Harbour IPA', {}, SEARCH_WAIT_OPTIONS);
  expect(server.requests.filter(({ path }) => path === '/beers/search')).toHaveLength(1);
});

test('chooses a search result with its estimated calories', async () => {
  const { onChange } = await renderPicker();
  await typeInto('Search beers', 'harbour');

  fireEvent.press(await screen.findByText('Harbour IPA', {}, SEARCH_WAIT_OPTIONS));

  expect(await confirmBeer(onChange)).toEqual({
    name: 'Harbour IPA',
    brewery: 'Acme Brewing',
    abv: 6.2,
    externalId: '1',
    servingMl: 355,
    kcalPerServing: 186,
  });
});

test('searches the built-in styles while offline', async () => {
  await renderPicker({ isOnline: false });

  await typeInto('Search beers', 'porter');

  expect(screen.getByText('Porter')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('repeats a failed search on retry', async () => {
  const { server } = await renderPicker();
  server.setFault(() => 503);
  await typeInto('Search beers', 'harbour');
  await screen.findByText(/beer service is unavailable/, {}, SEARCH_WAIT_OPTIONS);
  server.setFault(null);

  await pressButton('Try again');

  expect(await screen.findByText('Harbour IPA', {}, SEARCH_WAIT_OPTIONS)).toBeOnTheScreen();
});

test('scales the estimate to the serving size', async () => {
  const { onChange } = await renderPicker();
  fireEvent.press(screen.getByText('Lager'));

  fireEvent.press(screen.getByRole('radio', { name: '568' }));

  expect(await confirmBeer(onChange)).toMatchObject({ servingMl: 568, kcalPerServing: 240 });
});

test('keeps typed calories when the serving size changes', async () => {
  const { onChange } = await renderPicker();
  fireEvent.press(screen.getByText('Lager'));
  await typeInto('Calories per serving', '139');

  fireEvent.press(screen.getByRole('radio', { name: '330' }));

  expect(await confirmBeer(onChange)).toMatchObject({ servingMl: 330, kcalPerServing: 139 });
});

test('N5: asks for the calories of a 0.0% beer', async () => {
  const { onChange } = await renderPicker();
  fireEvent.press(screen.getByText('Alcohol-free lager'));

  await pressButton('Use this beer');
  expect(await screen.findByText(/Enter the calories in one serving/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();

  await typeInto('Calories per serving', '69');
  expect(await confirmBeer(onChange)).toMatchObject({ abv: 0, kcalPerServing: 69 });
});

test('starts an entry by hand from the search text', async () => {
  const { onChange } = await renderPicker({ isOnline: false });
  await typeInto('Search beers', ' Home brew ');
  await pressButton('Enter a beer by hand');

  await typeInto('Calories per serving', '210');

  expect(await confirmBeer(onChange)).toMatchObject({ name: 'Home brew', kcalPerServing: 210 });
});

test('asks before discarding typed text, and keeps it on request', async () => {
  await renderPicker();
  await pressButton('Enter a beer by hand');
  await typeInto('Beer name', 'Home brew');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Beer name')).toHaveDisplayValue('Home brew');
});
