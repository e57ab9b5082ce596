import { createContext, use, useCallback, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ButtonProps } from '@/components/ui/Button';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface Notice {
  title: string;
  message?: string;
  icon?: IconName;
}

interface Confirmation extends Notice {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Answer<T> = Pick<ButtonProps, 'label' | 'icon' | 'variant'> & { value: T };

/** Resolves with the chosen answer's value, or null when the dialog is dismissed. */
type Ask = <T>(
  question: Omit<DialogProps, 'buttons' | 'onDismiss'>,
  answers: readonly Answer<T>[],
) => Promise<T | null>;

interface Layers {
  dialog?: DialogProps;
  top?: string;
  enter?: (id: string) => () => void;
}

const AskContext = createContext<Ask | null>(null);
const LayersContext = createContext<Layers>({});

/**
 * Dialogs show one at a time. A dialog has no window of its own, so no sheet can come above it:
 * it is drawn inside the topmost open one, or over the app when there is none.
 */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [[dialog], setQueue] = useState<DialogProps[]>([]);
  const [[top], setLayers] = useState<string[]>([]);

  const ask = useCallback<Ask>(
    (question, answers) =>
      new Promise((resolve) => {
        const settle: typeof resolve = (value) => {
          setQueue((queue) => queue.filter((queued) => queued !== entry));
          resolve(value);
        };
        const entry: DialogProps = {
          ...question,
          buttons: answers.map(({ value, ...button }) => ({ ...button, onPress: () => settle(value) })),
          onDismiss: () => settle(null),
        };
        Keyboard.dismiss();
        setQueue((queue) => [...queue, entry]);
      }),
    [],
  );

  const enter = useCallback((id: string) => {
    setLayers((open) => [id, ...open]);
    return () => setLayers((open) => open.filter((other) => other !== id));
  }, []);

  const layers = useMemo(() => ({ dialog, top, enter }), [dialog, top, enter]);

  return (
    <AskContext value={ask}>
      <LayersContext value={layers}>
        <DialogLayer dialog={top ? undefined : dialog}>{children}</DialogLayer>
      </LayersContext>
    </AskContext>
  );
}

/** For a modal: whether another covers it, and the dialog to draw while none does. */
export function useDialogLayer() {
  const id = useId();
  const { dialog, top, enter } = use(LayersContext);
  useEffect(() => enter?.(id), [enter, id]);
  return top === id ? { dialog, covered: false } : { covered: !!top };
}

/**
 * While a sheet or photo is open, its screen must stay in front. Android hides the modal of a covered screen,
 * and the dialogs in it; iOS would leave it over the new screen.
 */
export const useIsModalOpen = (): boolean => !!use(LayersContext).top;

export function DialogLayer({ dialog, children }: { dialog?: DialogProps; children: ReactNode }) {
  return (
    <View style={styles.fill}>
      <View style={styles.fill} collapsable={false} aria-hidden={!!dialog}>
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </View>
  );
}

export function useDialog() {
  const { t } = useTranslation('kit');
  const ask = use(AskContext);
  if (!ask) throw new Error('useDialog needs a DialogProvider above it.');

  return useMemo(() => {
    const cancel = (label: string = t('cancel')): Answer<null> => ({ label, variant: 'text', value: null });
    const tell = (tone: Tone, icon: IconName) => async (notice: Notice) => {
      await ask({ tone, icon, ...notice }, [{ label: t('ok'), value: null }]);
    };
    return {
      success: tell('success', 'check'),
      error: tell('danger', 'alert-circle'),
      async confirm({ confirmLabel, cancelLabel, destructive, ...notice }: Confirmation) {
        const answer = await ask<true | null>(
          {
            tone: destructive ? 'danger' : 'info',
            icon: destructive ? 'alert-triangle' : 'help-circle',
            ...notice,
          },
          [
            { label: confirmLabel, variant: destructive ? 'danger' : 'primary', value: true },
            cancel(cancelLabel),
          ],
        );
        return answer === true;
      },
      choose: <const T,>({ options, ...notice }: Notice & { options: readonly Answer<T>[] }) =>
        ask<T | null>({ tone: 'info', icon: 'help-circle', ...notice }, [
          ...options.map((option) => ({ variant: 'outline' as const, ...option })),
          cancel(),
        ]),
    };
  }, [ask, t]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
