import { useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/screen/Screen';
import { CardSkeleton } from '../../../components/Skeleton';
import { useTicket, useTicketComments } from '../../../services/tickets';
import { QueryView } from '../../common/QueryView';
import { useDisplayedData } from '../../common/useDisplayedData';
import type { ScreenProps } from '../../routes';
import { isFinished } from '../ticketDisplay';
import { CommentComposer } from './CommentComposer';
import { CompletionCard } from './CompletionCard';
import { NextActions } from './NextActions';
import { ReviewCard } from './ReviewCard';
import { TicketCard } from './TicketCard';
import { TicketMenuButton } from './TicketMenuButton';
import { TicketThread } from './TicketThread';

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const { ticketId } = route.params;
  const query = useTicket(ticketId);
  const commentsQuery = useTicketComments(ticketId);
  const loadedTicket = useDisplayedData(query);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isScrollPending = useRef(false);

  // A sent comment arrives with the next fetch, so scrolling waits for the thread's layout to change.
  const requestScroll = () => {
    isScrollPending.current = true;
  };
  const handleThreadLayout = () => {
    if (isScrollPending.current) scrollViewRef.current?.scrollToEnd();
    isScrollPending.current = false;
  };

  return (
    <Screen
      title={loadedTicket ? `Ticket ${loadedTicket.number}` : 'Ticket'}
      subtitle={loadedTicket?.category}
      actions={loadedTicket && <TicketMenuButton ticket={loadedTicket} />}
      footer={loadedTicket && <CommentComposer key={ticketId} ticketId={ticketId} onSent={requestScroll} />}
      scrollViewRef={scrollViewRef}
      onRefresh={() => Promise.all([query.refetch(), commentsQuery.refetch()])}
    >
      <QueryView key={ticketId} query={query} skeleton={<CardSkeleton bodyHeight={200} />}>
        {(ticket) => (
          <>
            <TicketCard ticket={ticket} />
            <NextActions ticket={ticket} />
            {ticket.allowedActions.includes('complete') && <CompletionCard ticketId={ticketId} />}
            {isFinished(ticket.status) && <ReviewCard ticket={ticket} />}
            <Column gap="md" onLayout={handleThreadLayout}>
              <TicketThread ticket={ticket} query={commentsQuery} />
            </Column>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
