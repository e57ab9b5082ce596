import type { College } from '@quadhop/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChosenCollege } from '@/hooks/useChosenCollege';
import { useOptionalMe } from '@/hooks/useMe';
import { nextStepFor } from './nextStep';

/**
 * Takes the chosen college as far as it can go. A newcomer joins as soon as nothing is in the way:
 * on the tap, after sign-up, after a change of address, or when it opens. Otherwise a sheet says why not.
 */
export function usePickCollege(colleges: readonly College[]) {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const me = useOptionalMe();
  const { choice, choose, forget } = useChosenCollege();
  const [dismissed, setDismissed] = useState(!!me?.campus);
  const college = me ? colleges.find(({ id }) => id === choice?.college.id) : undefined;

  const enlisting = useApiMutation('joinWaitlist');
  const joining = useApiMutation('chooseCampus', { refresh: ['listCampuses'] });
  const join = ({ id }: College) =>
    joining.mutate({ campusId: id }, me?.campus ? { onSuccess: () => navigation.goBack() } : {});

  const canEnter = !!me && !me.campus && !!college && nextStepFor(me, college, colleges) === 'join';
  const proceed = useEffectEvent(() => {
    if (!college) return;
    if (choice?.userId === null) {
      choose(college);
      // That is what they signed up for. Should it fail, the sheet offers it again.
      if (!college.active) enlisting.mutate({ id: college.id });
    }
    if (canEnter) join(college);
  });
  useEffect(() => proceed(), [college?.id, canEnter]);

  return {
    /** The college that is being joined without a sheet. */
    busyId: canEnter && !joining.error && !joining.isIdle ? college.id : undefined,
    sheet: college &&
      focused &&
      !dismissed &&
      (!canEnter || joining.isError) && {
        college,
        joining,
        onJoin: () => join(college),
        onClose() {
          setDismissed(true);
          const isStillWanted = choice?.toDeliver || me?.waitlistCampusIds.includes(college.id);
          if (me?.campus || !isStillWanted) forget();
        },
      },
    pick(picked: College) {
      Keyboard.dismiss();
      if (picked.id === me?.campus?.id) return navigation.goBack();
      if (picked.id !== college?.id) joining.reset();
      setDismissed(false);
      choose(picked, me ? undefined : true);
      if (!me) navigation.navigate('CourierIntro');
    },
  };
}
