import { usePlatform } from '@/shared/platform/PlatformProvider';
import { showToast } from '@/shared/ui';

/** Returns the function that opens the operator's portal, or undefined when the region has none. */
export function useBookingPortal(bookingUrl: string | undefined) {
  const { openInAppBrowser } = usePlatform();
  if (!bookingUrl) return undefined;
  return () => void openInAppBrowser(bookingUrl).catch(() => showToast("We couldn't open the booking site"));
}
