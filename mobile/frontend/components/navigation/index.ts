export { EditScreen, FormScreen } from './FormScreen';
export { Header } from './Header';
export { Screen } from './Screen';
export { TabBar } from './TabBar';
