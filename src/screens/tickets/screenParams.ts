export type TicketsScreenParams = Record<never, never>;
