import { JobSync } from '@/screens/courier/background/JobSync';
import { OpenJobsFeed } from '@/screens/courier/background/OpenJobsFeed';
import { RefusalAlerts } from '@/screens/courier/background/RefusalAlerts';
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
  alwaysOn: [JobSync, OpenJobsFeed, RefusalAlerts],
};
