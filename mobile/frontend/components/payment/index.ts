export { CardRow, needsAnotherCard } from './CardRow';
export { DebtCard } from './DebtCard';
export { HoldRows } from './HoldRows';
export { TipPicker } from './TipPicker';
