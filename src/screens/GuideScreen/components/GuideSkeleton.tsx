import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';

export function GuideSkeleton() {
  return (
    <Skeleton>
      <View className="aspect-[5/4] bg-fill" />
      <View className="gap-4 px-gutter pt-5">
        <View className="h-7 w-2/3 rounded-full bg-fill" />
        <View className="h-4 w-1/2 rounded-full bg-fill" />
        <View className="h-3.5 rounded-full bg-fill" />
        <View className="h-3.5 w-4/5 rounded-full bg-fill" />
      </View>
    </Skeleton>
  );
}
