import './preview.css';
import { useState, type ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { AuthController } from '../../src/auth/AuthController';
import { fakeDeviceStore } from '../device/fakeDeviceStore';
import { ControlPanels } from './ControlPanels';
import { FileDialogs } from './FileDialogs';
import { NotificationPanel } from './NotificationPanel';
import { ScanPanel } from './ScanPanel';

const PHONE_INSETS = { top: 48, right: 0, bottom: 34, left: 0 };

function PrintDialog() {
  const { printedHtml } = useStore(fakeDeviceStore);
  if (printedHtml === null) return null;
  return (
    <div className="preview-panel preview-dialog">
      <button onClick={() => fakeDeviceStore.setState({ printedHtml: null })}>Close print preview</button>
      <iframe title="Print preview" sandbox="allow-same-origin" srcDoc={printedHtml} />
    </div>
  );
}

export function Preview({
  auth,
  hasControls,
  children,
}: {
  auth: AuthController;
  hasControls: boolean;
  children: ReactNode;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <div className="preview">
      <main className="preview-phone">
        <div className="preview-notch" />
        <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
        <div className="preview-home-indicator" />
      </main>
      {hasControls && (
        <>
          <button className="preview-toggle" onClick={() => setIsOpen(!isOpen)}>
            Dev controls
          </button>
          <aside className="preview-sidebar" data-open={isOpen}>
            <ScanPanel />
            <NotificationPanel />
            <ControlPanels auth={auth} />
          </aside>
        </>
      )}
      <PrintDialog />
      <FileDialogs />
    </div>
  );
}
