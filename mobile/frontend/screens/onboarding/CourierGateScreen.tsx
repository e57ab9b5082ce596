import { useMe } from '@/hooks/useMe';
import { JobsScreen } from '@/screens/courier/JobsScreen';
import { HowItWorks } from './gate/HowItWorks';
import { NotApplied } from './gate/NotApplied';
import { Pending } from './gate/Pending';
import { Suspended, SwitchedOff } from './gate/Stopped';

/** The Courier tab: the jobs, or what stands before them. */
export function CourierGateScreen() {
  const { courierStatus, onDuty, courierIntroSeen } = useMe();
  if (courierStatus === 'none') return <NotApplied />;
  if (courierStatus === 'pending') return <Pending />;
  if (courierStatus === 'suspended') return <Suspended />;
  if (!onDuty) return <SwitchedOff />;
  return courierIntroSeen ? <JobsScreen /> : <HowItWorks />;
}
