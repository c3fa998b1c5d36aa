import { downloadTicketFile, type FileRef } from '../../../services/generated/api';
import { FilePreview } from '../../common/FilePreview';

export function TicketFile({ ticketId, file, title }: { ticketId: string; file: FileRef; title: string }) {
  return (
    <FilePreview
      file={{ ...file, title, requestContent: (options) => downloadTicketFile(ticketId, file.key, options) }}
    />
  );
}
