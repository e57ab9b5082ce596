import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Overlay } from '@/components/ui/Overlay';

const BACK = Platform.OS === 'ios' ? 'onAccessibilityEscape' : 'onRequestClose';

/** Android's back, or VoiceOver's escape, in the open sheet. */
export const backInSheet = () =>
  screen
    .UNSAFE_getByType(Overlay)
    .findAll(({ props }) => BACK in props)[0]
    .props[BACK]();
