import { useEffect, useRef } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import type { ScrollView } from 'react-native';

/** A screen's `scrollRef`, for a form whose last field cannot take focus. It scrolls there when that alone is wrong. */
export function useLastErrorInView<Values extends FieldValues, Checked>(
  control: Control<Values, unknown, Checked>,
  lastField?: keyof Values,
) {
  const { errors, submitCount } = useFormState({ control });
  const scroller = useRef<ScrollView>(null);
  const onlyEndIsWrong = Object.keys(errors).join() === lastField;
  useEffect(() => {
    if (onlyEndIsWrong) scroller.current?.scrollToEnd();
  }, [onlyEndIsWrong, submitCount]);
  return scroller;
}
