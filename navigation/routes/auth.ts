import type { Routes } from '@/navigation/types';
import { ForgotPasswordScreen } from '@/screens/auth/forgot-password-screen';
import { ResetPasswordScreen } from '@/screens/auth/reset-password-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { SignUpScreen } from '@/screens/auth/sign-up-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    Welcome: undefined;
    SignUp: undefined;
    SignIn: undefined;
    ForgotPassword: { email: string };
    ResetPassword: { email: string };
  }
}

export const authRoutes: Routes = {
  Welcome: { component: WelcomeScreen, audience: 'signedOut' },
  SignUp: { component: SignUpScreen, audience: 'signedOut' },
  SignIn: { component: SignInScreen, audience: 'signedOut' },
  ForgotPassword: { component: ForgotPasswordScreen, audience: 'signedOut' },
  ResetPassword: { component: ResetPasswordScreen, audience: 'signedOut' },
};
