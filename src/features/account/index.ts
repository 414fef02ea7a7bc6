export const AccountScreen = () => null;
export const SignInScreen = () => null;
