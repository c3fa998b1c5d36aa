export type ReportsScreenParams = Record<never, never>;
