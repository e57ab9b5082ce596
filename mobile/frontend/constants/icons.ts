import type { OrderType } from '@quadhop/contract';
import type { IconName } from '@/components/ui';

export const TYPE_ICONS: Record<OrderType, IconName> = {
  dining: 'coffee',
  restaurant: 'shopping-bag',
  kiosk: 'camera',
  package: 'package',
  person_to_person: 'repeat',
};

export const END_ICONS = { pickup: 'circle', dropoff: 'map-pin', return: 'corner-up-left' } as const;
