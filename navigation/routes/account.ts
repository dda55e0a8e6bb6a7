import type { Routes } from '@/navigation/types';
import { AboutScreen } from '@/screens/account/about-screen';
import { ChangeNameScreen } from '@/screens/account/change-name-screen';
import { ChangePasswordScreen } from '@/screens/account/change-password-screen';
import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';
import { MeScreen } from '@/screens/account/me-screen';
import { ResultHistoryScreen } from '@/screens/account/result-history-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    ResultHistory: undefined;
    ChangeName: undefined;
    ChangePassword: undefined;
    DeleteAccount: undefined;
    About: undefined;
  }
}

export const accountRoutes: Routes = {
  Me: { component: MeScreen, audience: 'signedIn', path: 'me' },
  ResultHistory: { component: ResultHistoryScreen, audience: 'student', path: 'me/results' },
  ChangeName: { component: ChangeNameScreen, audience: 'signedIn', path: 'me/name' },
  ChangePassword: { component: ChangePasswordScreen, audience: 'signedIn', path: 'me/password' },
  DeleteAccount: { component: DeleteAccountScreen, audience: 'signedIn', path: 'me/delete' },
  About: { component: AboutScreen, audience: 'signedIn', path: 'me/about' },
};
