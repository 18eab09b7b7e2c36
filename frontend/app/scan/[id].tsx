import type { ReactElement } from 'react';
import { ResultScreen } from '@/components/result/ResultScreen';
import { RouteScan } from '@/components/shell/RouteScan';

export default function ResultRoute(): ReactElement {
  return <RouteScan screen={ResultScreen} />;
}
