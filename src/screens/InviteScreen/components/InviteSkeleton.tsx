import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';

export function InviteSkeleton() {
  return (
    <Skeleton>
      <View className="gap-3 px-gutter pt-2">
        <View className="h-[280px] rounded-card bg-fill" />
        <View className="flex-row gap-2">
          <View className="h-14 flex-1 rounded-control bg-fill" />
          <View className="h-14 flex-1 rounded-control bg-fill" />
        </View>
      </View>
    </Skeleton>
  );
}
