import {useTranslation} from 'react-i18next';

import {Touchable} from '@/components/Touchable';
import {useActivePings} from '@/hooks/usePings';
import {SheetHeading} from '@/modals/SheetHeading';
import type {Square} from '@/types/geo';

import {PingSummary} from './PingSummary';

export function PingList({onSelect}: {onSelect: (square: Square) => void}) {
  const {t} = useTranslation();
  const pings = useActivePings();
  return (
    <>
      <SheetHeading
        title={t('pings.title')}
        message={pings.length === 0 ? t('pings.allEnded') : undefined}
      />
      {pings.map(ping => (
        <Touchable
          key={ping.id}
          className="px-gutter py-2.5"
          onPress={() => onSelect(ping.square)}>
          <PingSummary ping={ping} />
        </Touchable>
      ))}
    </>
  );
}
