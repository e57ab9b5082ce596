import { zodResolver } from '@hookform/resolvers/zod';
import { field, formatPhone, type Me } from '@quadhop/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

export const personalValues = (me: Me) => ({ name: me.name, phone: formatPhone(me.phone) });

export const studentValues = (me: Me) => ({ studentId: '', attested: !!me.attestedAt });

export const usePersonalForm = (me: Me) =>
  useForm({
    resolver: zodResolver(z.object({ name: field.name, phone: field.phone })),
    defaultValues: personalValues(me),
  });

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
