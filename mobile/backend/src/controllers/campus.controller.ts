import type { Controllers } from './controller';

export const campusController = {} satisfies Partial<Controllers>;
