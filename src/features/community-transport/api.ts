import { apiClient } from '@/shared/api/client';
import type { Schema } from '@/shared/api/types';

export type Booking = Schema<'Booking'>;

export async function saveRegistration(registration: Schema<'Registration'>): Promise<Schema<'UserProfile'>> {
  return (await apiClient.post<Schema<'UserProfile'>>('/ct/register', registration)).data;
}

export async function createBooking(request: Schema<'BookingRequest'>): Promise<Booking> {
  return (await apiClient.post<Booking>('/ct/bookings', request)).data;
}

export async function cancelBooking(bookingId: string): Promise<Booking> {
  return (await apiClient.post<Booking>(`/ct/bookings/${bookingId}/cancel`)).data;
}
