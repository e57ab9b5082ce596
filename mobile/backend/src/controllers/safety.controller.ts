import type { Controllers } from './controller';

export const safetyController = {} satisfies Partial<Controllers>;
