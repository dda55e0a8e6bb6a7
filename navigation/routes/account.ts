import type { Routes } from '@/navigation/types';
import { MeScreen } from '@/screens/account/me-screen';

export const accountRoutes: Routes = {
  Me: { component: MeScreen, audience: 'signedIn', path: 'me' },
};
