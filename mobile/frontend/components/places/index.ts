export { PinPicker } from './PinPicker';
export { ChosenSpot, spotLabel } from './spot';
export { SpotPicker } from './SpotPicker';
