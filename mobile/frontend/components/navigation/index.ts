export { Header } from './Header';
export { Screen, ScreenBannerContext } from './Screen';
export { TabBar } from './TabBar';
