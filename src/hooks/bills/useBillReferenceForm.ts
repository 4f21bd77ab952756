import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeCustomerRef, type Biller } from '@orilla/contract/billers';
import { billRoutes } from '@orilla/contract/bills';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useApi } from '../../contexts/ApiContext';
import { hasErrorCode } from '../../services/hasErrorCode';
import { invalidatePaths } from '../../services/query/queryKeys';
import type { Bill } from '../../types/Bill';
import { nicknameFieldSchema } from '../../utils/nicknameFieldSchema';
import { getEnquiryOptions } from './useBillEnquiry';

function createFormSchema({ referenceFormat }: Biller) {
  return z.object({
    customerRef: z
      .string()
      .transform(text => normalizeCustomerRef(text, referenceFormat))
      .pipe(z.string()),
    isSaved: z.boolean(),
    nickname: nicknameFieldSchema,
  });
}
type FormSchema = ReturnType<typeof createFormSchema>;

interface BillReferenceForm {
  /** An unknown reference is an error of the type `customer_not_found` on its field. */
  control: Control<z.input<FormSchema>, unknown, z.output<FormSchema>>;
  isSaved: boolean;
  isSubmitting: boolean;
  error: Error | null;
  submitForm(): void;
}

/** Calls `onFound` once the biller knows the reference, after saving the bill if asked to. */
export function useBillReferenceForm(
  biller: Biller,
  onFound: (bill: Bill) => void,
): BillReferenceForm {
  const api = useApi();
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(createFormSchema(biller)),
    defaultValues: { customerRef: '', isSaved: true, nickname: '' },
  });

  async function findBill(values: z.output<FormSchema>): Promise<Bill> {
    const { isSaved, nickname } = values;
    const { customerRef } = await queryClient.fetchQuery(
      getEnquiryOptions(api, { biller, ...values }),
    );
    if (!isSaved) {
      return { biller, customerRef, nickname: null };
    }
    const savedBill = await api.request(billRoutes.saveBill, {
      body: { billerId: biller.id, customerRef, nickname },
    });
    invalidatePaths(queryClient, [billRoutes.listSavedBills.path]);
    return savedBill;
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: findBill,
    onError(cause) {
      if (hasErrorCode(cause, 'customer_not_found')) {
        form.setError('customerRef', { type: 'customer_not_found' });
      }
    },
  });

  return {
    control: form.control,
    isSaved: form.watch('isSaved'),
    isSubmitting: isPending,
    error: hasErrorCode(error, 'customer_not_found') ? null : error,
    submitForm: form.handleSubmit(values =>
      mutate(values, { onSuccess: bill => onFound(bill) }),
    ),
  };
}
