import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/constants/theme';
import { Body, type BodyProps } from './Body';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

const RISE = 120;

interface PanelProps extends BodyProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** What Android's back does in place of closing, in a sheet with steps. */
  onBack?: () => void;
}

export function Sheet({ visible, ...panel }: PanelProps & { visible: boolean }) {
  return visible ? <Panel {...panel} /> : null;
}

function Panel({ title, subtitle, onClose, onBack, ...body }: PanelProps) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));

  // Only the way in is animated, since a sheet's owner may remove it at any time.
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <Overlay label={title} onClose={onBack ?? onClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.stage, { paddingTop: insets.top + space.md }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, body.scroll === false && styles.full, { transform: [{ translateY }] }]}
        >
          <Row style={styles.bar}>
            <Column gap="none" fill>
              <Text variant="subtitle" role="heading" aria-level={2}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon="x" variant="plain" label={t('close')} onPress={onClose} />
          </Row>
          <Body {...body} bottomInset={insets.bottom} />
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: dark ? colors.surface : colors.page,
  },
  full: { flex: 1 },
  bar: { paddingTop: space.md, paddingBottom: space.xs, paddingLeft: space.lg, paddingRight: space.sm },
}));
