export { PinPicker } from './PinPicker';
export { spotLabel, type ChosenSpot } from './spot';
export { SpotPicker } from './SpotPicker';
