export { AmountRow } from './AmountRow';
export { Card } from './Card';
export { CheckRow, type CheckState } from './CheckRow';
export { InfoRow } from './InfoRow';
export { ListRow } from './ListRow';
export { StatusSteps } from './StatusSteps';
