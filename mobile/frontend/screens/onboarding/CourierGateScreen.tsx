import { useMe } from '@/hooks/useMe';
import { JobsScreen } from '@/screens/courier/JobsScreen';
import { CourierIntroScreen } from './CourierIntroScreen';

export function CourierGateScreen() {
  return useMe().courierStatus === 'approved' ? <JobsScreen /> : <CourierIntroScreen />;
}
