import Navigation2 from 'lucide-react-native/icons/navigation-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Spinner} from '@/components/Spinner';
import {Text} from '@/components/Text';
import {getBearing} from '@/geo';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useFormatDistance} from '@/hooks/useFormatDistance';
import {useFormatOffset} from '@/hooks/useFormatOffset';
import type {Route} from '@/routing';
import {getSquareCenter} from '@/square';
import type {LatLon} from '@/types/geo';

import type {Destination} from '../types';
import type {RouteStartState} from '../useRouteStart';
import type {WalkPlan} from '../useWalkPlan';
import {MapsAppFallback} from './MapsAppFallback';
import {RouteEnds} from './RouteEnds';
import {RouteHeading} from './RouteHeading';

interface Props {
  startState: RouteStartState;
  plan: WalkPlan;
  destination: Destination;
}

export function RouteDetails({startState, plan, destination}: Props) {
  const {t} = useTranslation();
  const {start} = startState;

  function renderSummary() {
    if (plan.route) {
      return <RouteSummary route={plan.route} />;
    }
    if (plan.problem && start) {
      return (
        <StraightLineSummary
          from={getSquareCenter(start.square)}
          to={getSquareCenter(destination.square)}
        />
      );
    }
    if (startState.isChoosing) {
      return (
        <Text role="heading" variant="heading">
          {t('route.noRoute')}
        </Text>
      );
    }
    return (
      <View className="flex-row items-center gap-3">
        <Spinner />
        <Text variant="headline" className="shrink">
          {t(
            startState.canLocate && !start
              ? 'route.locating'
              : 'route.planning',
          )}
        </Text>
      </View>
    );
  }

  return (
    <>
      <RouteHeading>{renderSummary()}</RouteHeading>
      <RouteEnds
        start={start}
        startHint={startState.isChoosing ? t('route.measureHint') : ''}
        destination={destination}
        onChangeStart={() => startState.setIsChanging(true)}
      />
      {plan.problem && (
        <MapsAppFallback problem={plan.problem} destination={destination} />
      )}
    </>
  );
}

function RouteSummary({route}: {route: Route}) {
  const {t} = useTranslation();
  const formatDistance = useFormatDistance();
  const duration = t('route.minutes', {minutes: route.minutes});
  const distance = formatDistance(route.distanceM);
  useAnnouncement(`${duration}, ${distance}`);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2.5">
      <Text role="heading" variant="title">
        {duration}
      </Text>
      <Text tone="muted">{distance}</Text>
    </View>
  );
}

function StraightLineSummary({from, to}: {from: LatLon; to: LatLon}) {
  const {t} = useTranslation();
  const formatOffset = useFormatOffset();
  const offset = formatOffset(from, to);
  useAnnouncement(`${offset}, ${t('route.straightLine')}`);
  return (
    <View className="flex-row items-center gap-3">
      <View
        className="h-11 w-11 items-center justify-center rounded-full bg-brand-tint"
        style={{transform: [{rotate: `${getBearing(from, to)}deg`}]}}>
        <Icon icon={Navigation2} tone="brand" />
      </View>
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {offset}
        </Text>
        <Text variant="detail" tone="muted">
          {t('route.straightLine')}
        </Text>
      </View>
    </View>
  );
}
