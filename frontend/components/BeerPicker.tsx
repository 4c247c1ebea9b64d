import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { searchBeerStyles, type ListedBeer } from '../domain/beerCatalog';
import { DEFAULT_BEER } from '../domain/beers';
import type { Beer } from '../domain/models';
import { MAX_QUERY_LENGTH, useBeerSearch } from '../hooks/useBeerSearch';
import { spacing } from '../theme';
import { BeerFormSheet } from './beerPicker/BeerFormSheet';
import { BeerList } from './beerPicker/BeerList';
import { BeerSearchResults } from './beerPicker/BeerSearchResults';
import { ChosenBeerCard } from './beerPicker/ChosenBeerCard';
import { Button } from './Button';
import { TextField } from './TextField';

/** The number of styles that are suggested before anything is typed. */
const SUGGESTED_STYLE_COUNT = 6;

interface BeerPickerProps {
  /** Null stands for the default beer. */
  value: Beer | null;
  /** Called only with a complete, valid beer. */
  onChange(beer: Beer): void;
}

/** Chooses a favourite beer from Untappd, from the built-in styles or by hand. */
export function BeerPicker({ value, onChange }: BeerPickerProps) {
  const [query, setQuery] = useState('');
  const [editedBeer, setEditedBeer] = useState<ListedBeer | null>(null);
  const search = useBeerSearch(query);
  const matchingStyles = searchBeerStyles(query);
  const listedStyles =
    query.trim() === '' ? matchingStyles.slice(0, SUGGESTED_STYLE_COUNT) : matchingStyles;

  function handleSelect(beer: ListedBeer) {
    Keyboard.dismiss();
    setEditedBeer(beer);
  }

  function handleConfirm(beer: Beer) {
    setEditedBeer(null);
    setQuery('');
    onChange(beer);
  }

  return (
    <View style={styles.picker}>
      <ChosenBeerCard beer={value} onEdit={() => handleSelect(value ?? DEFAULT_BEER)} />
      <TextField
        label="Search beers"
        placeholder="Name, brewery or style"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {listedStyles.length > 0 && (
        <BeerList title="Styles" beers={listedStyles} chosenBeer={value} onSelect={handleSelect} />
      )}
      <BeerSearchResults
        state={search.state}
        chosenBeer={value}
        onRetry={search.retry}
        onSelect={handleSelect}
      />
      <Button
        variant="secondary"
        icon="create-outline"
        label="Enter a beer by hand"
        onPress={() =>
          handleSelect({ name: query.trim(), brewery: null, abv: null, externalId: null })
        }
      />
      {editedBeer && (
        <BeerFormSheet
          beer={editedBeer}
          favouriteBeer={value}
          onConfirm={handleConfirm}
          onClose={() => setEditedBeer(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
});
