export { BookingDetailScreen } from './BookingDetailScreen';
export { CommunityTransportScreen } from './CommunityTransportScreen';
export { NewBookingScreen } from './NewBookingScreen';
export { NextBookingCard } from './NextBookingCard';
export { RegisterScreen } from './RegisterScreen';
