import type { ReactElement } from 'react';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { goToScan } from '@/services/routes';

export default function NotFoundRoute(): ReactElement {
  return (
    <DeadEnd
      title="Page not found"
      message="There is nothing at this address."
      actionLabel="Scan an item"
      onAction={goToScan}
    />
  );
}
