export const BookingDetailScreen = () => null;
export const CommunityTransportScreen = () => null;
export const NewBookingScreen = () => null;
export const RegisterScreen = () => null;
