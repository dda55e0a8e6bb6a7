import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each file in routes/ adds its screens to this interface by module augmentation. */
export interface RouteParams {
  Home: NavigatorScreenParams<TabParamList> | undefined;
}

export type TabName = 'Homework' | 'Practice' | 'Assistant' | 'Classes' | 'Library' | 'Me';
export type TabParamList = Record<TabName, undefined>;
export type StackParamList = { [Name in keyof RouteParams]: RouteParams[Name] };

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
/** For `useNavigation<StackNavigation>()`, which adds `replace`, `push` and `popTo`. */
export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export type Audience = 'signedOut' | 'signedIn' | 'student' | 'teacher';

export interface Route<Props = never> {
  component: ComponentType<Props>;
  audience: Audience;
  /** The deep link after `tongzhuo://`, such as `join/:code`. */
  path?: string;
  /** Slides up and has no swipe back, which would compete with drags in the content. */
  isModal?: boolean;
}

export type Routes = { [Name in keyof StackParamList]?: Route<ScreenProps<Name>> } & {
  [Name in TabName]?: Route<object>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
