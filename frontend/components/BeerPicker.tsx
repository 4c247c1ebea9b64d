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

const COMMON_STYLES = searchBeerStyles('').slice(0, 6);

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
  const [suggestedStyles, setSuggestedStyles] = useState(COMMON_STYLES);
  const search = useBeerSearch(query);
  const isQueryBlank = query.trim() === '';
  const listedStyles = isQueryBlank ? suggestedStyles : searchBeerStyles(query);

  function handleSelect(beer: ListedBeer) {
    Keyboard.dismiss();
    setEditedBeer(beer);
  }

  function handleConfirm(beer: Beer) {
    setEditedBeer(null);
    // Without the lists the page is short, which brings the chosen beer into view.
    setQuery('');
    setSuggestedStyles([]);
    onChange(beer);
  }

  return (
    <View style={styles.picker}>
      <TextField
        label="Search beers"
        placeholder="Name, brewery or style"
        value={query}
        onChangeText={setQuery}
        onFocus={() => setSuggestedStyles(COMMON_STYLES)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {isQueryBlank && (
        <ChosenBeerCard beer={value} onEdit={() => handleSelect(value ?? DEFAULT_BEER)} />
      )}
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
