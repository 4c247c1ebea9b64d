import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { ListedBeer } from '../domain/beerCatalog';
import { sanitizeText } from '../domain/text';
import { ApiError } from '../services/api/apiError';
import { getData } from '../services/api/client';
import { getBeerServiceFailure, type BeerServiceFailure } from '../services/beers/nearbyVenues';
import { useIsOnline } from './useIsOnline';

export const MAX_QUERY_LENGTH = 100;

const MIN_QUERY_LENGTH = 2;

/** Every new query can cost one of the service's hourly Untappd calls. */
const DEBOUNCE_DELAY_MS = 600;

export type BeerSearchState =
  { status: 'idle' | 'searching' | BeerServiceFailure } | { status: 'found'; beers: ListedBeer[] };

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    if (text === debouncedText) return;
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, debouncedText]);
  return debouncedText;
}

/** Searches Untappd once typing pauses. */
export function useBeerSearch(text: string): { state: BeerSearchState; retry(): void } {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const q = sanitizeText(text).toLowerCase();
  const isSettled = useDebouncedText(q) === q;
  const isLongEnough = [...q].length >= MIN_QUERY_LENGTH;

  const { data, error, refetch } = useQuery({
    queryKey: ['beerSearch', q],
    queryFn: () => getData(api.GET('/beers/search', { params: { query: { q } } })),
    enabled: isLongEnough && isSettled && isOnline,
  });

  function getState(): BeerSearchState {
    if (!isLongEnough) return { status: 'idle' };
    if (data) return { status: 'found', beers: data.beers };
    if (!isOnline) return { status: 'offline' };
    if (!error) return { status: 'searching' };
    return { status: error instanceof ApiError ? getBeerServiceFailure(error) : 'unavailable' };
  }

  return { state: getState(), retry: () => void refetch() };
}
