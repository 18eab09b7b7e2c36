import { ebayCurrentUrl, ebaySoldUrl, toSearchQuery, type SavedScan } from '@thrift/core';
import { setStringAsync } from 'expo-clipboard';
import Barcode from 'lucide-react-native/icons/barcode';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hash from 'lucide-react-native/icons/hash';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { Button, Card, Sheet, Text, TextField } from '@/components/ui';
import { openPage, openPageOutside } from '@/services/links';
import { updateScan } from '@/store/history';
import { SheetRow } from './SheetRow';

interface SearchSheetProps {
  scan: SavedScan;
  onClose(): void;
}

/** Stays open behind the browser, so that a search with no results is one tap from the next try. */
export function SearchSheet({ scan, onClose }: SearchSheetProps): ReactElement {
  const [text, setText] = useState(() => toSearchQuery(scan.searchQuery));
  const [copy, setCopy] = useState<{ query: string; done: boolean }>();
  const query = toSearchQuery(text);
  const copied = copy?.query === query ? copy.done : undefined;
  const alternatives = [
    { label: 'Broader search', icon: ZoomOut, words: toSearchQuery(scan.broaderQuery ?? '') },
    { label: 'Model number', icon: Hash, words: toSearchQuery(scan.modelNumber ?? '') },
    { label: 'Barcode', icon: Barcode, words: scan.barcode ?? '' },
  ].filter(({ words }) => words !== '' && words !== query);

  /** Saves the words, then acts on them. Without words the field's error already says what to do. */
  const withQuery = (action: () => unknown) => (): void => {
    if (query === '') return;
    if (query !== scan.searchQuery)
      void updateScan(scan.id, (current) => ({ ...current, searchQuery: query }));
    action();
  };
  const searchSold = withQuery(() => openPage(ebaySoldUrl(query)));
  const copyQuery = withQuery(async () =>
    setCopy({ query, done: await setStringAsync(query).catch(() => false) }),
  );

  return (
    <Sheet title="eBay search" onClose={query === '' ? onClose : withQuery(onClose)}>
      <TextField
        label="Search words"
        value={text}
        error={query === '' ? 'Enter a word to search for' : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={searchSold}
      />
      {query !== '' && (
        <Text variant="caption" tone="muted" className="-mt-1.5">
          {query === text.trim()
            ? 'Every word must match, so fewer words find more.'
            : `Searches for “${query}”`}
        </Text>
      )}
      <Button label="Show sold listings" icon={Search} disabled={query === ''} onPress={searchSold} />
      {alternatives.length > 0 && (
        <Card title="Other sold searches">
          {alternatives.map(({ label, icon, words }) => (
            <SheetRow
              key={label}
              icon={icon}
              label={label}
              detail={words}
              onPress={() => openPage(ebaySoldUrl(words))}
            />
          ))}
        </Card>
      )}
      <Card>
        <SheetRow
          icon={Store}
          label="Current listings"
          onPress={withQuery(() => openPage(ebayCurrentUrl(query)))}
        />
        <SheetRow
          icon={ExternalLink}
          label="Open in eBay app or browser"
          detail="Use this if eBay asks you to sign in"
          onPress={withQuery(() => openPageOutside(ebaySoldUrl(query)))}
        />
        <SheetRow
          icon={copied ? Check : Copy}
          label={copied ? 'Copied' : 'Copy search words'}
          detail={copied === false ? "Couldn't copy. Select the words above instead." : undefined}
          onPress={copyQuery}
        />
      </Card>
    </Sheet>
  );
}
