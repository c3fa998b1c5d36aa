export type DocumentsScreenParams = Record<never, never>;
