import { Refusal } from '@quadhop/contract';
import type { Order } from '../../models';

export function requirePersonToPerson(order: Order): void {
  if (order.type !== 'person_to_person')
    throw new Refusal('wrong_status', { message: 'This is not a person-to-person order' });
}
