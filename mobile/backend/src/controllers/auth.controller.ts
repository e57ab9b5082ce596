import type { Controllers } from './controller';

export const authController = {} satisfies Partial<Controllers>;
