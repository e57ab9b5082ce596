import { submitApplication, withdrawApplication } from '../services/couriers/application';
import { saveCourierDetails } from '../services/couriers/details';
import { updateCourier } from '../services/couriers/update';
import type { Controllers } from './controller';
import { thenMe } from './me.controller';

export const courierController = {
  saveCourierDetails: thenMe(saveCourierDetails),
  submitApplication: thenMe(submitApplication),
  withdrawApplication: thenMe(withdrawApplication),
  updateCourier: thenMe(updateCourier),
} satisfies Partial<Controllers>;
