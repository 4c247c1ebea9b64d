import { useState } from 'react';

import { formatBeerDetails, type ListedBeer } from '../../domain/beerCatalog';
import type { Beer } from '../../domain/models';
import { useBeerForm } from '../../hooks/useBeerForm';
import { BeerServingFields } from '../BeerServingFields';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Sheet } from '../Sheet';

interface BeerFormSheetProps {
  beer: ListedBeer;
  favouriteBeer: Beer | null;
  onConfirm: (beer: Beer) => void;
  onClose: () => void;
}

export function BeerFormSheet({ beer, favouriteBeer, onConfirm, onClose }: BeerFormSheetProps) {
  const { form, submit } = useBeerForm(beer, favouriteBeer, onConfirm);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { name: isNameDirty, kcalPerServing: isKcalDirty } = form.formState.dirtyFields;
  const isHandEntered = beer.externalId === null && beer.abv === null;

  function handleClose() {
    if (isNameDirty || isKcalDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function handleKeepEditing() {
    setIsConfirmingDiscard(false);
  }

  if (isConfirmingDiscard) {
    return (
      <Sheet
        isVisible
        title="Discard this beer?"
        message="What you typed won’t be saved."
        onClose={handleKeepEditing}
      >
        <Button variant="danger" label="Discard" onPress={onClose} />
        <Button variant="secondary" label="Keep editing" onPress={handleKeepEditing} />
      </Sheet>
    );
  }

  return (
    <Sheet
      isVisible
      title={isHandEntered ? 'Your beer' : beer.name}
      message={formatBeerDetails(beer) || undefined}
      onClose={handleClose}
    >
      {isHandEntered && (
        <FormField
          control={form.control}
          name="name"
          label="Beer name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('kcalPerServing')}
        />
      )}
      <BeerServingFields form={form} abv={beer.abv} onSubmit={submit} />
      <Button label="Use this beer" onPress={submit} />
      <Button variant="text" size="small" label="Cancel" onPress={handleClose} />
    </Sheet>
  );
}
