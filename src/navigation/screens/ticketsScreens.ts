import type { TicketsScreenParams } from '../../screens/tickets/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const TICKETS_SCREENS: ScreenTable<keyof TicketsScreenParams> = {};
