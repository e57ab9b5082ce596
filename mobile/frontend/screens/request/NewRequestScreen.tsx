import { zodResolver } from '@hookform/resolvers/zod';
import { hasItemCost } from '@quadhop/contract';
import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { Header, Screen } from '@/components/navigation';
import { IconButton } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useCampus } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/params';
import { PersonToPersonFields } from '@/screens/handoff/PersonToPersonFields';
import { haptics } from '@/services/haptics';
import { ClosedCampusStrip } from './ClosedCampusStrip';
import { blankValues, isStarted, newDraft, type RequestForm, type RequestValues } from './draft';
import {
  DescriptionField,
  EstimateField,
  IfAbsentField,
  NoteField,
  PhotosField,
  ReadyTimeField,
  RouteFields,
} from './fields';
import { QuoteBar } from './QuoteBar';
import { requestRules } from './requestRules';
import { useDraft } from './useDraft';

export function NewRequestScreen({ route, navigation }: ScreenProps<'NewRequest'>) {
  const { type } = route.params;
  const { t } = useTranslation();
  const focused = useIsFocused();
  const { draft, replace } = useDraft(type);

  useEffect(() => {
    if (draft === null && focused) void replace(newDraft(blankValues(type)));
  }, [draft, focused, replace, type]);

  if (!draft) return <Screen header={<Header back title={t(`orderType.${type}`)} />} />;
  return (
    <DraftForm
      key={draft.key}
      saved={draft.values}
      onDone={() => navigation.navigate('Checkout', { type })}
    />
  );
}

/** Each field follows its own value, so a key pressed in one leaves the others as they are. */
const Fields = memo(function Fields({ form, type }: { form: RequestForm; type: RequestValues['type'] }) {
  if (type === 'person_to_person') return <PersonToPersonFields form={form} />;
  return (
    <>
      <RouteFields form={form} />
      {type === 'kiosk' && <PhotosField form={form} />}
      <DescriptionField form={form} />
      {hasItemCost(type) && <EstimateField form={form} />}
      <ReadyTimeField form={form} />
      <IfAbsentField form={form} />
      <NoteField form={form} />
      {type !== 'kiosk' && <PhotosField form={form} />}
    </>
  );
});

function DraftForm({ saved, onDone }: { saved: RequestValues; onDone(): void }) {
  const { type } = saved;
  const { t } = useTranslation(['request', 'common']);
  const dialog = useDialog();
  const scroller = useRef<ScrollView>(null);
  const { change, replace } = useDraft(type);
  const form = useForm({
    resolver: zodResolver(requestRules(useCampus())),
    defaultValues: saved,
    mode: 'onTouched',
  });
  const { subscribe } = form;
  const started = isStarted(saved);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void change({ values: { ...values } }),
      }),
    [subscribe, change],
  );

  async function discard() {
    const agreed = await dialog.confirm({
      destructive: true,
      icon: 'trash-2',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
    });
    if (agreed) await replace(newDraft(blankValues(type)));
  }

  function goOn() {
    Keyboard.dismiss();
    onDone();
  }

  function showFaults(errors: FieldErrors<RequestValues>) {
    haptics.error();
    // A text field takes the focus and comes into view. The fields above the first of them cannot.
    const { description, estimate, note, readyAt, itemConfirmed, ...above } = errors;
    if (Object.keys(above).length > 0) scroller.current?.scrollTo({ y: 0 });
    else if (!(description || estimate || note) && (readyAt || itemConfirmed))
      scroller.current?.scrollToEnd();
  }

  return (
    <Screen
      scrollRef={scroller}
      header={
        <Header
          back
          title={t(`common:orderType.${type}`)}
          subtitle={t(started ? 'form.saved' : 'form.new')}
          trailing={
            started && (
              <IconButton variant="header" icon="trash-2" label={t('discard.action')} onPress={discard} />
            )
          }
        />
      }
      footer={<QuoteBar form={form} onPress={() => form.handleSubmit(goOn, showFaults)()} />}
    >
      <ClosedCampusStrip />
      <Fields form={form} type={type} />
    </Screen>
  );
}
