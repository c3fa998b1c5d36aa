import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useCurrentUser } from '../../../auth/AuthContext';
import { Button } from '../../../components/Button';
import { ListSkeleton } from '../../../components/Skeleton';
import type { Ticket, TicketComment } from '../../../services/generated/api';
import { QueryView } from '../../common/QueryView';
import { describeChange } from './describeChange';
import { ChangeLine, MessageBubble } from './ThreadRows';

interface TicketThreadProps {
  ticket: Ticket;
  /** Newest first. */
  query: UseInfiniteQueryResult<TicketComment[]>;
}

export function TicketThread({ ticket, query }: TicketThreadProps) {
  const currentUser = useCurrentUser();
  const creatorText = ticket.creatorId === currentUser.id ? 'You' : ticket.creatorName;
  const hasProof = ticket.proof !== null || ticket.proofNote !== null;
  // ReviewCard already shows this row's note and file.
  const currentProofRow = hasProof ? query.data?.find(({ status }) => status === 'done') : undefined;

  const renderComment = (comment: TicketComment) => {
    const changeText = describeChange(comment, currentUser.id);
    const hasContent = comment.body !== '' || comment.proof !== null;
    return (
      <Fragment key={comment.id}>
        {changeText !== null && <ChangeLine text={changeText} createdAt={comment.createdAt} />}
        {hasContent && comment !== currentProofRow && <MessageBubble comment={comment} />}
      </Fragment>
    );
  };

  return (
    <QueryView query={query} isSection skeleton={<ListSkeleton rowCount={2} />}>
      {(comments) => (
        <>
          {query.hasNextPage ? (
            <Button
              label="Show earlier"
              variant="plain"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : (
            <ChangeLine text={`${creatorText} raised this`} createdAt={ticket.createdAt} />
          )}
          {comments.map(renderComment).reverse()}
        </>
      )}
    </QueryView>
  );
}
