import { authController } from './auth.controller';
import { campusController } from './campus.controller';
import { chatController } from './chat.controller';
import { courierController } from './courier.controller';
import { handoffController } from './handoff.controller';
import { jobController } from './job.controller';
import { accountController } from './account.controller';
import { orderController } from './order.controller';
import { paymentController } from './payment.controller';
import { photoController } from './photo.controller';
import { safetyController } from './safety.controller';

export const controllers = {
  ...accountController,
  ...authController,
  ...campusController,
  ...chatController,
  ...courierController,
  ...handoffController,
  ...jobController,
  ...orderController,
  ...paymentController,
  ...photoController,
  ...safetyController,
};
