import {View} from 'react-native';

import {ListCard} from '@/components/ListCard';
import {Skeleton} from '@/components/Skeleton';

export function EventCardsSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map(index => (
        <ListCard key={index}>
          <View className="h-28 bg-fill" />
          <View className="flex-row items-center gap-3 p-4">
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/4 rounded-full bg-fill" />
              <View className="h-3 w-1/2 rounded-full bg-fill" />
            </View>
            <View className="h-11 w-28 rounded-full bg-fill" />
          </View>
        </ListCard>
      ))}
    </Skeleton>
  );
}
