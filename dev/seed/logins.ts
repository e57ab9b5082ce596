import type { CourierStatus } from '@quadhop/contract';
import { demoCampus } from './campus';

export const TEST_PASSWORD = 'hop-the-quad';

const login = (name: string, role: string, courierStatus: CourierStatus) => ({
  name,
  role,
  courierStatus,
  email: `${name.replace(/ .*/, '').toLowerCase()}@${demoCampus.domains[0]}`,
});

export const testLogins = {
  maya: login('Maya Chen', 'orderer', 'none'),
  priya: login('Priya Nair', 'orderer', 'none'),
  jordan: login('Jordan Reyes', 'courier', 'approved'),
  tomas: login('Tomas Novak', 'courier', 'approved'),
  sam: login('Sam Okafor', 'applicant', 'pending'),
};

export type LoginName = keyof typeof testLogins;
