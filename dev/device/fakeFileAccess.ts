import type { FileAccess } from '../../src/device/FileAccess';

export const fakeFileAccess: FileAccess = {};
