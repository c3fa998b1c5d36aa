import type { FileAccess } from '../FileAccess';

export const nativeFileAccess: FileAccess = {};
