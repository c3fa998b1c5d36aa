export type TrainingScreenParams = Record<never, never>;
