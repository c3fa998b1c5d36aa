import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useDevice } from '../../../device/DeviceContext';
import { downloadFile } from '../../../services/files';
import type { FileRef } from '../../../services/generated/api';
import { sendRequest } from '../../../services/httpClient';
import { fetchMediaUrl } from '../../../services/training';
import { describeFile, MEGABYTE } from '../../../utils/files';
import { UnavailablePanel, ViewerPanel } from './ViewerPanel';

/** The app's PDF preview holds the whole file in memory, so the phone's browser opens a larger one. */
const MAX_PREVIEW_BYTES = 10 * MEGABYTE;

export function DocumentPanel({
  title,
  media,
  onOpened,
}: {
  title: string;
  media: FileRef;
  onOpened: () => void;
}) {
  const { files } = useDevice();
  const openDocument = async () => {
    const url = await fetchMediaUrl(media.key);
    if (media.size > MAX_PREVIEW_BYTES) await openURL(url);
    else
      await files.openPdf(
        await downloadFile({ ...media, title, requestContent: (options) => sendRequest({ url }, options) }),
      );
  };
  const { mutate, isPending, isError } = useMutation({ mutationFn: openDocument, onSuccess: onOpened });

  if (isError) return <UnavailablePanel detail={title} onRetry={mutate} />;
  return (
    <ViewerPanel
      icon="document-text-outline"
      title={title}
      detail={describeFile(media)}
      action={{ label: 'Open document', icon: 'eye-outline', isLoading: isPending, onPress: mutate }}
    />
  );
}
