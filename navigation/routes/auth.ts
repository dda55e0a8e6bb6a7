import type { Routes } from '@/navigation/types';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { SignUpScreen } from '@/screens/auth/sign-up-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    Welcome: undefined;
    SignUp: undefined;
    SignIn: undefined;
  }
}

export const authRoutes: Routes = {
  Welcome: { component: WelcomeScreen, audience: 'signedOut' },
  SignUp: { component: SignUpScreen, audience: 'signedOut' },
  SignIn: { component: SignInScreen, audience: 'signedOut' },
};
