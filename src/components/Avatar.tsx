import {View} from 'react-native';

import {getTextSeed} from '@/theme/getTextSeed';
import {MAP_COLORS, ON_MAP_COLOR} from '@/theme/tokens';

import {Text} from './Text';

const AVATAR_COLORS = Object.values(MAP_COLORS);

function getAvatarColor(userId: string): string | undefined {
  return AVATAR_COLORS[getTextSeed(userId) % AVATAR_COLORS.length];
}

interface Props {
  userId: string;
  displayName: string;
  size?: number;
}

export function Avatar({userId, displayName, size = 44}: Props) {
  const [initial = ''] = displayName;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: getAvatarColor(userId),
      }}>
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{
          color: ON_MAP_COLOR,
          fontSize: size * 0.42,
          lineHeight: size * 0.6,
        }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
