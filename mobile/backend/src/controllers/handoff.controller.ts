import type { Controllers } from './controller';

export const handoffController = {} satisfies Partial<Controllers>;
