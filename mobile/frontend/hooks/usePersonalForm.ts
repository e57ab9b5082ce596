import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone, SignUp, type Me } from '@quadhop/contract';
import { useForm } from 'react-hook-form';

const NameAndPhone = SignUp.pick({ name: true, phone: true });

export const personalValues = (me: Me) => ({ name: me.name, phone: formatPhone(me.phone) });

export const usePersonalForm = (me: Me) =>
  useForm({ resolver: zodResolver(NameAndPhone), defaultValues: personalValues(me) });
