import {
  canReprice,
  CATEGORY_LABELS,
  CONDITION_LABELS,
  withCorrection,
  type Correction,
  type SavedScan,
} from '@thrift/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Banner, Button, ChipGroup, FieldError, Screen, Text, TextField } from '@/components/ui';
import { useCorrectionForm } from '@/hooks/useCorrectionForm';
import { useOffline } from '@/hooks/useOffline';
import { repriceScan } from '@/services/reprice';
import { goBack, ROUTES } from '@/services/routes';
import { updateScan } from '@/store/history';
import { DiscardGuard } from './DiscardGuard';

function whyNoNewPrice(scan: SavedScan, offline: boolean): string | null {
  if (!canReprice(scan, new Date()))
    return 'This scan is over a day old. Scan the item again for a new price.';
  return offline ? "You're offline. You can update the price when you have a signal." : null;
}

export function FixScreen({ scan }: { scan: SavedScan }): ReactElement {
  const { fields, errors, correction, changed, set } = useCorrectionForm(scan);
  const obstacle = whyNoNewPrice(scan, useOffline());
  const reprice = useMutation({ mutationFn: (fixed: Correction) => repriceScan(scan, fixed) });
  const keepPrice = useMutation({
    mutationFn: (fixed: Correction) => updateScan(scan.id, (current) => withCorrection(current, fixed)),
  });
  const saved = reprice.isSuccess || keepPrice.isSuccess;

  // Leaves after the render that lowers the guard.
  useEffect(() => {
    if (saved) goBack(ROUTES.result(scan.id));
  }, [saved, scan.id]);

  const footer = (
    <>
      {obstacle === null && reprice.error && <FieldError message={reprice.error.message} />}
      {obstacle === null && (
        <Button
          label="Update estimate"
          busy={reprice.isPending}
          disabled={!correction}
          onPress={() => correction && reprice.mutate(correction)}
        />
      )}
      {(obstacle !== null || reprice.isError) && (
        <Button
          label="Save without a new price"
          variant={obstacle === null ? 'outline' : 'filled'}
          disabled={!correction || !changed}
          onPress={() => correction && keepPrice.mutate(correction)}
        />
      )}
    </>
  );

  return (
    <Screen title="Fix the details" onBack={() => goBack(ROUTES.result(scan.id))} footer={footer}>
      {obstacle === null ? (
        <Text variant="small" tone="muted" className="-mt-3">
          You get a new estimate and eBay search without using a scan.
        </Text>
      ) : (
        <Banner kind="warning" title="Only the details and eBay search will change" message={obstacle} />
      )}
      <TextField
        label="Title"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={fields.title}
        error={errors.title}
        onChangeText={(title) => set('title', title)}
      />
      <TextField
        label="Brand"
        placeholder="As on the tag"
        autoCapitalize="words"
        autoCorrect={false}
        value={fields.brand}
        error={errors.brand}
        onChangeText={(brand) => set('brand', brand)}
      />
      <TextField
        label="Era"
        placeholder="1990s, Y2K or a year"
        autoCorrect={false}
        value={fields.era}
        error={errors.era}
        onChangeText={(era) => set('era', era)}
      />
      <ChipGroup
        label="Condition"
        options={CONDITION_LABELS}
        value={fields.condition}
        onChange={(value) => set('condition', value)}
      />
      <ChipGroup
        label="Category"
        options={CATEGORY_LABELS}
        value={fields.category}
        onChange={(value) => set('category', value)}
      />
      <DiscardGuard active={changed && !saved} />
    </Screen>
  );
}
