import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Avatar, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { makeStyles, radius, useTheme } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { useSession } from '@/context/SessionContext';
import { useMe } from '@/hooks/useMe';
import { useNotSaved } from '@/hooks/useNotSaved';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useUploadPhoto } from '@/hooks/useUploadPhoto';

function usePortrait(hasOne: boolean) {
  const { t } = useTranslation('account');
  const { call } = useSession();
  const { photos } = useDevice();
  const dialog = useDialog();
  const picker = usePhotoPicker();
  const upload = useUploadPhoto();
  const save = useMutation({
    mutationFn: async (key: string | null) => call('updateMe', { photoId: key && (await upload(key)) }),
    onError: useNotSaved(),
    onSettled: (_me, _error, key) => key && photos.remove(key),
  });

  async function change() {
    const options = (['replace', 'remove'] as const).map((value) => ({ value, label: t(`photo.${value}`) }));
    const choice = hasOne
      ? await dialog.choose({ title: t('photo.title'), icon: 'camera', options })
      : 'replace';
    if (choice === 'remove') return save.mutate(null);
    const key = choice && (await picker.pick());
    if (key) save.mutate(key);
  }

  return { change, busy: picker.busy || save.isPending };
}

/** The user's portrait, which saves as soon as it is chosen. `children` replace the words beside it. */
export function ProfilePhotoField({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const styles = useStyles();
  const { name, photoUrl } = useMe();
  const sourceOf = usePhotoSource();
  const { change, busy } = usePortrait(photoUrl !== null);
  return (
    <Row gap="lg">
      <Touchable
        aria-label={t(photoUrl ? 'photo.change' : 'photo.add')}
        aria-busy={busy}
        disabled={busy}
        onPress={change}
      >
        <Avatar name={name} source={photoUrl ? sourceOf(photoUrl) : null} size={72} />
        <View aria-hidden style={styles.camera}>
          {busy ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={14} color="onPrimary" />
          )}
        </View>
      </Touchable>
      <Column fill gap="xs">
        {children ?? (
          <>
            <Text variant="strong">{t('photo.title')}</Text>
            <Text variant="caption" color="muted">
              {t('photo.hint')}
            </Text>
          </>
        )}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  camera: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
