import { useRef, useState } from 'react';
import { showToast } from '../../components/toast';
import { describeError } from '../../services/errorMessages';

/** Button props for an action without a form: progress, no double submit, and a toast on failure. */
export function useAction(action: () => Promise<unknown>) {
  const [isLoading, setIsLoading] = useState(false);
  const isLocked = useRef(false);

  const onPress = async () => {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsLoading(true);
    await action().catch((error: unknown) => showToast(describeError(error), 'error'));
    isLocked.current = false;
    setIsLoading(false);
  };
  return { onPress, isLoading };
}
