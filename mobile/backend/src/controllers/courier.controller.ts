import type { Controllers } from './controller';

export const courierController = {} satisfies Partial<Controllers>;
