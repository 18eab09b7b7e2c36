import type { SavedScan } from '@thrift/core';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, Text, VerdictChip } from '@/components/ui';
import { formatUsd } from '@/services/format';
import { netLine } from './wording';

/** Sits on the keypad, which hides the figures and on iOS has no key that closes it. */
export function TypingBar({ scan }: { scan: SavedScan }): ReactElement {
  const net = netLine(scan);
  return (
    <View className="-my-2 flex-row items-center gap-3">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <VerdictChip verdict={scan.verdict} />
        {net && (
          <Text variant="bodyStrong" tone={net.loss ? 'skip' : 'ink'}>
            {formatUsd(net.netUsd)} net
          </Text>
        )}
      </View>
      <Button label="Done" variant="plain" className="min-w-16" onPress={Keyboard.dismiss} />
    </View>
  );
}
