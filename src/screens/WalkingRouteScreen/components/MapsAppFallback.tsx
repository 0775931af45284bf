import ExternalLink from 'lucide-react-native/icons/external-link';
import RouteOff from 'lucide-react-native/icons/route-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useOpenInMaps} from '@/components/useOpenInMaps';
import {formatShortAddress, getSquareCenter} from '@/square';

import type {Destination} from '../types';
import type {WalkProblem} from '../useWalkPlan';

interface Props {
  problem: WalkProblem;
  destination: Destination;
}

/** Says why there is no route, and hands the destination to the phone's maps app. */
export function MapsAppFallback({problem, destination: {square, name}}: Props) {
  const {t} = useTranslation();
  const openInMaps = useOpenInMaps();
  const label = name ?? formatShortAddress(square);
  const message = t(`route.problem.${problem}`);
  return (
    <>
      {problem === 'outsidePacks' ? (
        <Text variant="detail" tone="muted">
          {message}
        </Text>
      ) : (
        <Notice variant="warning" icon={RouteOff} message={message} />
      )}
      <Button
        icon={ExternalLink}
        label={t('square.openInMaps')}
        onPress={() => openInMaps(getSquareCenter(square), label)}
      />
    </>
  );
}
