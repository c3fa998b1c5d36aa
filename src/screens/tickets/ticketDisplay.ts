import type { useTimeFormat } from '../../auth/useTimeFormat';
import type { IconName } from '../../components/Icon';
import type { PillProps } from '../../components/Pill';
import type { TicketListItem, TicketStatus } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { formatDate, formatRelativeDate, type LocalDate } from '../../utils/dates';

/** The due time of a ticket that has only a due date. */
export const END_OF_DAY_TIME = '23:59';

export const STATUS_PILLS: Record<TicketStatus, PillProps> = {
  open: { label: 'Open', tone: 'indigo' },
  in_progress: { label: 'In progress', tone: 'sky' },
  done: { label: 'Done', tone: 'green' },
  closed: { label: 'Closed', tone: 'neutral' },
};

const DEFAULT_CATEGORY_ICON = { icon: 'chatbox-ellipses-outline', tone: 'neutral' } as const;

export const CATEGORY_ICONS = new Map<string, { icon: IconName; tone: Tone }>([
  ['Maintenance', { icon: 'construct-outline', tone: 'amber' }],
  ['Cleaning', { icon: 'sparkles-outline', tone: 'sky' }],
  ['Supplies', { icon: 'cube-outline', tone: 'green' }],
  ['IT', { icon: 'desktop-outline', tone: 'indigo' }],
  ['Safety', { icon: 'shield-checkmark-outline', tone: 'pink' }],
  ['Shifts and pay', { icon: 'wallet-outline', tone: 'green' }],
  ['Other', DEFAULT_CATEGORY_ICON],
]);

export function getCategoryIcon(category: string) {
  return CATEGORY_ICONS.get(category) ?? DEFAULT_CATEGORY_ICON;
}

export function isFinished(status: TicketStatus): boolean {
  return status === 'done' || status === 'closed';
}

/** "today" or "Tue 12 Jan", for the middle of a sentence. */
function formatInlineRelativeDate(date: LocalDate, today: LocalDate): string {
  const text = formatRelativeDate(date, today);
  return text === formatDate(date) ? text : text.toLowerCase();
}

/** The ticket's icon, and its due time while it is open. */
export function describeTicket(
  { category, status, dueAt }: TicketListItem,
  nowMs: number,
  { getDate, getWallClockTime, formatTime }: ReturnType<typeof useTimeFormat>,
): { icon: IconName; tone: Tone; duePill: PillProps | null } {
  if (!dueAt || isFinished(status)) return { ...getCategoryIcon(category), duePill: null };

  const dateText = formatInlineRelativeDate(getDate(dueAt), getDate(nowMs));
  const isDueToday = getDate(dueAt) === getDate(nowMs);
  if (Date.parse(dueAt) < nowMs) {
    const label = `Overdue since ${isDueToday ? formatTime(dueAt) : dateText}`;
    return { icon: 'alarm-outline', tone: 'red', duePill: { label, tone: 'red' } };
  }
  const timeText = getWallClockTime(dueAt) === END_OF_DAY_TIME ? '' : `, ${formatTime(dueAt)}`;
  return {
    ...getCategoryIcon(category),
    duePill: { label: `Due ${dateText}${timeText}`, tone: isDueToday ? 'amber' : 'neutral' },
  };
}
