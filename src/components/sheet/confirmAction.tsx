import { useEffect } from 'react';
import { create } from 'zustand';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ConfirmationRequest = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

function resolveRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  resolveRequest(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...confirmation, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export function ConfirmationHost() {
  const { request } = useConfirmationStore();
  // A request must not survive a sign-out, which remounts the host.
  useEffect(() => () => resolveRequest(false), []);
  if (!request) return null;

  const footer = (
    <>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        onPress={() => resolveRequest(true)}
      />
      <Button label={request.cancelLabel ?? 'Cancel'} variant="plain" onPress={() => resolveRequest(false)} />
    </>
  );
  return (
    <Sheet title={request.title} footer={footer} onClose={() => resolveRequest(false)}>
      <Text color="secondary">{request.message}</Text>
    </Sheet>
  );
}
