import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';
import { useCountryCode } from '../../hooks/useCountryCode';
import { useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { createPhoneSchema, nameSchema } from '../../utils/forms/fieldSchemas';
import { formatPhone } from '../../utils/forms/phoneNumbers';

export interface ProfileValues {
  name: string;
  phone: string;
}

/** Returns a form for the user's name and callback number. Its values suit `updateUser`. */
export function useProfileForm(): UseFormReturn<ProfileValues> {
  const user = useStoreSelector(selectUser);
  const countryCode = useCountryCode();

  return useForm<ProfileValues>({
    resolver: yupResolver(object({ name: nameSchema, phone: createPhoneSchema(countryCode) })),
    defaultValues: { name: user?.name ?? '', phone: user?.phone ? formatPhone(user.phone) : '' },
  });
}
