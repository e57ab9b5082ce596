import { JobScreen } from '@/screens/courier/JobScreen';
import type { Feature } from '../feature';

export type CourierParams = {
  Job: { id: string };
};

export type CourierTabParams = { list?: 'open' | 'mine' } | undefined;

export const courierFeature: Feature<CourierParams> = {
  screens: {
    Job: { component: JobScreen },
  },
};
