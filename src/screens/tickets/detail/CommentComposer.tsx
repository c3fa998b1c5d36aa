import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Column, Row } from '../../../components/Layout';
import { confirmDiscard } from '../../../components/sheet/confirmAction';
import { describeError } from '../../../services/errorMessages';
import { createTicketCommentBodyBodyMax as MAX_LENGTH } from '../../../services/generated/bodySchemas';
import { useCreateTicketComment } from '../../../services/tickets';

/** The id changes only with the text, so a retry or a double tap adds one comment. */
const createDraft = (text = '') => ({ id: randomUUID(), text });

export function CommentComposer({ ticketId, onSent }: { ticketId: string; onSent: () => void }) {
  const navigation = useNavigation();
  const [{ id, text }, setDraft] = useState(createDraft);
  const createComment = useCreateTicketComment(ticketId);
  const body = text.trim();

  usePreventRemove(body !== '', ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const sendComment = () => {
    createComment.mutate(
      { id, body },
      {
        onSuccess() {
          // Keeps whatever was typed during the request.
          setDraft((draft) => createDraft(draft.text.replace(text, '')));
          onSent();
        },
      },
    );
  };

  return (
    <>
      {createComment.isError && body !== '' && (
        <Banner tone="red" title="Not sent" message={describeError(createComment.error)} />
      )}
      <Row>
        <Column isFlexible>
          <Input
            aria-label="Comment"
            placeholder="Write a comment"
            value={text}
            onChangeText={(newText) => setDraft(createDraft(newText))}
            maxLength={MAX_LENGTH}
            multiline
            numberOfLines={text === '' ? 1 : undefined}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon={createComment.isPending ? 'hourglass-outline' : 'arrow-up'}
          label="Send comment"
          variant="primary"
          isDisabled={body === '' || createComment.isPending}
          onPress={sendComment}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 0, maxHeight: 120 } });
