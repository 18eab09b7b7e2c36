import type { ReactElement } from 'react';
import { FixScreen } from '@/components/fix/FixScreen';
import { RouteScan } from '@/components/shell/RouteScan';

export default function FixRoute(): ReactElement {
  return <RouteScan screen={FixScreen} />;
}
