import { zodResolver } from '@hookform/resolvers/zod';
import type { BillCountry } from '@orilla/contract/billers';
import { parseTopupPhone } from '@orilla/contract/topups';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

function createFormSchema(country: BillCountry) {
  return z.object({
    phone: z
      .string()
      .transform(text => {
        const parsedPhone = parseTopupPhone(text, country);
        return parsedPhone?.country === country ? parsedPhone.phone : null;
      })
      .pipe(z.string()),
    carrier: z.string().min(1),
  });
}

export function useTopupForm(
  country: BillCountry,
): UseFormReturn<z.infer<ReturnType<typeof createFormSchema>>> {
  return useForm({
    resolver: zodResolver(createFormSchema(country)),
    defaultValues: { phone: '', carrier: '' },
  });
}
