import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import type {RouteParams, ScreenProps} from '@/types/navigation';

export type ScreenTable = {
  [Name in keyof RouteParams]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

// Forms are pushed, not presented: a native modal would cover sheets and toasts.
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade_from_bottom',
};

/** For a screen that continues the map or the search bar beneath it. */
export const FADE_OPTIONS: NativeStackNavigationOptions = {animation: 'fade'};
