import { zodResolver } from '@hookform/resolvers/zod';
import { field, type Me } from '@quadhop/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

export const studentValues = (me: Me) => ({ studentId: '', attested: !!me.attestedAt });

export function useStudentForm(me: Me) {
  const { t } = useTranslation('onboarding');
  const schema = z.object({
    // The saved number never comes back to the app, so an empty field keeps it.
    studentId: z
      .string()
      .transform((typed) => (me.studentIdLast4 && !typed.trim() ? undefined : typed))
      .pipe(field.studentId.optional()),
    attested: z.boolean().refine(Boolean, t('student.attestMissing')),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues: studentValues(me) });
}
