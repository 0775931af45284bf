import countBy from 'lodash/countBy';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {Button} from '@/components/Button';
import {Spinner} from '@/components/Spinner';
import {Text} from '@/components/Text';
import {useTheme} from '@/hooks/useTheme';
import {PanelHeading} from '@/screens/shared/curator/components/PanelHeading';
import {
  PATH_KINDS,
  type EventPath,
  type PathKind,
} from '@/screens/shared/curator/eventPaths';
import {PATH_STYLES} from '@/screens/shared/curator/overlays';

interface Props {
  paths: EventPath[] | undefined;
  isLoading: boolean;
  onDraw: () => void;
}

export function PathsSummary({paths, isLoading, onDraw}: Props) {
  const {t} = useTranslation();
  const {drawn = 0, closed = 0} = countBy(paths, path => path.kind);
  return (
    <>
      <PanelHeading
        title={
          paths
            ? t('curator.paths.counts', {
                drawnCount: drawn,
                closedCount: closed,
              })
            : t('curator.paths.title')
        }
        subtitle={t('curator.paths.hint')}>
        {isLoading && <Spinner />}
      </PanelHeading>
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        {PATH_KINDS.map(kind => (
          <LegendEntry key={kind} kind={kind} />
        ))}
      </View>
      <Button icon={PenLine} label={t('curator.paths.draw')} onPress={onDraw} />
    </>
  );
}

function LegendEntry({kind}: {kind: PathKind}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {colorName, width, dashArray} = PATH_STYLES[kind];
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg width={30} height={8}>
        <Line
          x1={3}
          y1={4}
          x2={27}
          y2={4}
          stroke={colors[colorName]}
          strokeWidth={width}
          strokeLinecap="round"
          strokeDasharray={dashArray?.map(length => length * width)}
        />
      </Svg>
      <Text variant="detail">{t(`curator.paths.kind.${kind}`)}</Text>
    </View>
  );
}
