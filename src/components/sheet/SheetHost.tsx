import { PortalHost, PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { Column } from '../Layout';
import { ConfirmationHost } from './confirmAction';
import { useSheetStack } from './sheetStack';

/** Sheets render here instead of in a native Modal, because iOS cannot present one modal while another closes. */
export function SheetHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useSheetStack((state) => state.sheetIds.length > 0);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <Column isFlexible collapsable={false} aria-hidden={hasOpenSheet}>
        {children}
      </Column>
      <ConfirmationHost />
      <PortalHost name="root" />
    </PortalProvider>
  );
}
