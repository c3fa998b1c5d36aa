import { useState } from 'react';
import { useCurrentUser } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Dashboard } from '../../services/generated/api';
import { listAccountTodos } from '../accounts/listAccountTodos';
import { listDocumentsTodos } from '../documents/listDocumentsTodos';
import { listHrTodos } from '../hr/listHrTodos';
import { listOnboardingTodos } from '../onboarding/listOnboardingTodos';
import { listReviewTodos } from '../review/listReviewTodos';
import { useAppNavigation } from '../routes';
import { listScheduleTodos } from '../schedule/listScheduleTodos';
import { listTicketsTodos } from '../tickets/listTicketsTodos';
import { listTrainingTodos } from '../training/listTrainingTodos';
import type { TodoContext } from './todoItem';

const COLLAPSED_ITEM_COUNT = 5;

/** In display order: what affects pay comes first. */
const TODO_SOURCES = [
  listReviewTodos,
  listAccountTodos,
  listScheduleTodos,
  listOnboardingTodos,
  listDocumentsTodos,
  listTicketsTodos,
  listTrainingTodos,
  listHrTodos,
];

export function TodoSection({ dashboard }: { dashboard: Dashboard }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const context: TodoContext = {
    dashboard,
    currentUser: useCurrentUser(),
    today: useToday(),
    timeFormat: useTimeFormat(),
    navigation: useAppNavigation(),
  };
  const items = TODO_SOURCES.flatMap((listTodos) => listTodos(context));
  if (items.length === 0) return null;

  const toggleAction = {
    label: isExpanded ? 'See fewer' : `See all ${items.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section label="To do" action={items.length > COLLAPSED_ITEM_COUNT ? toggleAction : undefined}>
      <ListCard>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(
          ({ key, icon, tone, ...rowProps }) => (
            <ListRow key={key} leading={<IconBox icon={icon} tone={tone} />} {...rowProps} />
          ),
        )}
      </ListCard>
    </Section>
  );
}
