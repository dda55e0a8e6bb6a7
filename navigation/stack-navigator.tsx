import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { WordLookupProvider } from '@/components/words/word-lookup-provider';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/hooks/use-theme';

import { getLinkAction } from './deep-links';
import { HomeTabs } from './home-tabs';
import { listRoutes } from './route-table';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

/** Someone whose session expired lands on Sign in, with Welcome behind it. */
const EXPIRED_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

interface StackNavigatorProps extends PropsWithChildren {
  pendingLink?: string | null;
  onLinkHandled?: () => void;
}

export function StackNavigator({ pendingLink, onLinkHandled, children }: StackNavigatorProps) {
  const { session, expiredEmail } = useSession();
  const { scheme, colors, isRtl } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const role = session?.profile.role;

  useEffect(() => {
    if (!isReady || !pendingLink || !role) return;
    const action = getLinkAction(pendingLink, role);
    if (action) navigationRef.dispatch(action);
    onLinkHandled?.();
  }, [isReady, pendingLink, role, navigationRef, onLinkHandled]);

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const getAnimation = (isModal?: boolean) => {
    if (isMotionReduced) return 'fade';
    return isModal ? 'slide_from_bottom' : 'default';
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      initialState={expiredEmail ? EXPIRED_STATE : undefined}
      onReady={() => setIsReady(true)}
    >
      <WordLookupProvider>
        <Stack.Navigator
          initialRouteName={role ? 'Home' : 'Welcome'}
          screenOptions={{ headerShown: false }}
        >
          {role && <Stack.Screen name="Home" component={HomeTabs} />}
          {listRoutes(role).stackRoutes.map(({ name, component, isModal }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ animation: getAnimation(isModal), gestureEnabled: !isModal }}
            />
          ))}
        </Stack.Navigator>
      </WordLookupProvider>
      {children}
    </NavigationContainer>
  );
}
