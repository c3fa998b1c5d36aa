export type FileAccess = object;
