import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Member} from '@/api/types';
import {MAP_COLORS, ON_MAP_COLOR} from '@/theme/tokens';

import {Avatar} from './Avatar';
import {Text} from './Text';

const AVATAR_SIZE = 32;
const MAX_CIRCLE_COUNT = 4;
const OVERFLOW_STYLE = {
  width: AVATAR_SIZE,
  height: AVATAR_SIZE,
  backgroundColor: MAP_COLORS.slate,
};

interface Props {
  members: Pick<Member, 'userId' | 'displayName'>[];
}

/** Decorative: the surrounding control or text gives the member count. */
export function AvatarStack({members}: Props) {
  const shownMembers =
    members.length > MAX_CIRCLE_COUNT
      ? members.slice(0, MAX_CIRCLE_COUNT - 1)
      : members;
  const overflowCount = members.length - shownMembers.length;

  return (
    <View aria-hidden className="flex-row pl-2.5">
      {shownMembers.map(({userId, displayName}) => (
        <StackItem key={userId}>
          <Avatar
            userId={userId}
            displayName={displayName}
            size={AVATAR_SIZE}
          />
        </StackItem>
      ))}
      {overflowCount > 0 && (
        <StackItem>
          <View
            className="items-center justify-center rounded-full"
            style={OVERFLOW_STYLE}>
            <Text
              variant="captionStrong"
              allowFontScaling={false}
              style={{color: ON_MAP_COLOR}}>
              +{overflowCount}
            </Text>
          </View>
        </StackItem>
      )}
    </View>
  );
}

function StackItem({children}: {children: ReactNode}) {
  return (
    <View className="-ml-2.5 rounded-full bg-surface p-0.5">{children}</View>
  );
}
