import {memo} from 'react';
import {View} from 'react-native';
import Svg, {G, Polyline, Rect, Text as SvgText} from 'react-native-svg';

import type {MapColour} from '@/api/types';
import {
  FONT_FAMILIES,
  MAP_COLORS,
  ON_MAP_COLOR,
  THEME_COLORS,
} from '@/theme/tokens';

import {buildCoverLayout, COVER_HEIGHT, COVER_WIDTH} from './coverLayout';

const {selection, selectionOutline} = THEME_COLORS.light;
const PIN_SHAPE = {x: -16, y: -16, width: 32, height: 32, rx: 10};

interface Props {
  title: string;
  color: MapColour;
  placeCount: number;
}

export const GuideCover = memo(({title, color, placeCount}: Props) => {
  const {rotationDegrees, blocks, pins} = buildCoverLayout(title, placeCount);
  return (
    <View
      aria-hidden
      className="h-28"
      style={{backgroundColor: MAP_COLORS[color]}}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice">
        <G
          fill={ON_MAP_COLOR}
          transform={`rotate(${rotationDegrees} ${COVER_WIDTH / 2} ${COVER_HEIGHT / 2})`}>
          {blocks.map((block, index) => (
            <Rect key={index} rx={6} {...block} />
          ))}
        </G>
        <Polyline
          points={pins.map(({x, y}) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={ON_MAP_COLOR}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        {pins.map(({x, y}, index) => (
          <G key={index} transform={`translate(${x} ${y})`}>
            <Rect
              {...PIN_SHAPE}
              y={-13}
              fill={selectionOutline}
              opacity={0.2}
            />
            <Rect
              {...PIN_SHAPE}
              fill={index === 0 ? selection : ON_MAP_COLOR}
            />
            <SvgText
              y={6}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.bold}
              fontSize={17}
              fill={index === 0 ? selectionOutline : MAP_COLORS[color]}>
              {index + 1}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
});
