import type { OrderType } from '@quadhop/contract';
import type { IconName } from '@/components/ui';

export const orderTypeIcons: Record<OrderType, IconName> = {
  dining: 'coffee',
  restaurant: 'shopping-bag',
  kiosk: 'camera',
  package: 'package',
  person_to_person: 'repeat',
};
