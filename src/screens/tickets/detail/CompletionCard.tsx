import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import type { PickedFile } from '../../../device/FileAccess';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { describeError } from '../../../services/errorMessages';
import { useSetTicketStatus } from '../../../services/tickets';
import { proofNoteSchema } from '../../../validators/tickets';
import { FileSourcePicker } from '../../common/FileSourcePicker';
import { TextPromptSheet } from '../../common/TextPromptSheet';
import { PickedFileCard } from '../PickedFileCard';
import { useCachedUpload } from '../useCachedUpload';

/** Collects the proof. After Mark done was blocked for lack of it, picking a file completes the ticket. */
export function CompletionCard({ ticketId }: { ticketId: string }) {
  const [file, setFile] = useState<PickedFile | null>(null);
  const [isProofRequested, setIsProofRequested] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const noteSheet = useDisclosure();
  const upload = useCachedUpload();
  const setStatus = useSetTicketStatus(ticketId);

  const completeTicket = async (proofFile: PickedFile | null, proofNote?: string) => {
    const proofKey = proofFile ? await upload.sendFile(proofFile) : undefined;
    if (proofKey === null) return;
    await setStatus.mutateAsync({ status: 'done', proofKey, proofNote });
    showToast('Marked done');
  };

  const submitFile = async (proofFile: PickedFile | null) => {
    setErrorMessage(null);
    setIsProofRequested(proofFile === null);
    if (!proofFile) return;
    setIsSubmitting(true);
    await completeTicket(proofFile).catch((error: unknown) => setErrorMessage(describeError(error)));
    setIsSubmitting(false);
  };

  const handlePick = (pickedFile: PickedFile) => {
    setFile(pickedFile);
    if (isProofRequested) void submitFile(pickedFile);
  };

  return (
    <Card>
      <Column>
        <Text role="heading" variant="bodyStrong">
          Proof of completion
        </Text>
        {!file && !isProofRequested && (
          <Text variant="detail" color="secondary">
            Add a photo, a file or a note to finish.
          </Text>
        )}
      </Column>
      {isProofRequested && (
        <Banner
          tone="amber"
          title="Proof is needed first"
          message="Add a photo, a file or a note, and the ticket is done."
        />
      )}
      {file ? (
        <PickedFileCard file={file} upload={upload} onRemove={() => setFile(null)} />
      ) : (
        <FileSourcePicker onPick={handlePick} />
      )}
      {errorMessage !== null && <Banner tone="red" title={errorMessage} />}
      <Row>
        <Button
          label="Add note"
          icon="create-outline"
          variant="secondary"
          isFlexible
          isDisabled={isSubmitting}
          onPress={noteSheet.open}
        />
        <Button label="Mark done" isFlexible isLoading={isSubmitting} onPress={() => submitFile(file)} />
      </Row>
      {noteSheet.isOpen && (
        <TextPromptSheet
          title="What did you do?"
          subtitle={file ? `Sent with ${file.name}` : undefined}
          label="Note"
          submitLabel="Save and mark done"
          schema={proofNoteSchema}
          isMultiline
          onSubmit={(note) => completeTicket(file, note)}
          onClose={noteSheet.close}
        />
      )}
    </Card>
  );
}
