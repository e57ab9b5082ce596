import type { Controllers } from './controller';

export const accountController = {} satisfies Partial<Controllers>;
