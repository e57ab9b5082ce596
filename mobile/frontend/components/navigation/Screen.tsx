import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Body, type BodyProps } from '@/components/ui/Body';
import { makeStyles } from '@/constants/theme';
import { OfflineBanner } from './OfflineBanner';

export function Screen({ header, ...body }: BodyProps & { header: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = aboveTabs ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android no longer resizes the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.page}>
      {header}
      <OfflineBanner />
      <Body {...body} bottomInset={bottomInset} />
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
