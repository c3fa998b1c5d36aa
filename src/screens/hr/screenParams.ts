export type HrScreenParams = Record<never, never>;
