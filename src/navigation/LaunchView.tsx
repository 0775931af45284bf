import {View} from 'react-native';

import {AppLogo} from '@/components/AppLogo';

/** Continues the native launch screen until the first screen can render. */
export function LaunchView() {
  return (
    <View className="flex-1 items-center justify-center bg-surface">
      <AppLogo size={96} />
    </View>
  );
}
