import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';

export function JoinSkeleton() {
  return (
    <Skeleton>
      <View className="gap-3 px-gutter">
        <View className="mb-2 h-40 rounded-card bg-fill" />
        <View className="h-4 w-2/5 rounded-full bg-fill" />
        <View className="h-7 w-3/5 rounded-full bg-fill" />
        <View className="h-3.5 w-1/2 rounded-full bg-fill" />
      </View>
    </Skeleton>
  );
}
