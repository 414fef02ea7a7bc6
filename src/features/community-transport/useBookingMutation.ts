import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateAccountResource } from '@/features/account';

import type { Booking } from './api';

/** A request that returns a new or changed booking, which is put into the cached list. */
export function useBookingMutation<Input>(sendRequest: (input: Input) => Promise<Booking>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (booking) =>
      updateAccountResource(queryClient, booking.userId, 'bookings', (list) => ({
        bookings: [booking, ...(list?.bookings ?? []).filter(({ id }) => id !== booking.id)],
      })),
  });
}
