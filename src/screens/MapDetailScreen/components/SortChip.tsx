import {useAtom} from 'jotai';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CheckRow} from '@/components/CheckRow';
import {Chip} from '@/components/Chip';
import {SheetHeading} from '@/modals/SheetHeading';
import {useShowSheet} from '@/modals/useShowSheet';

import {PLACE_ORDERS, type PlaceOrder} from '../sortPlaces';
import {placeOrderAtom} from '../useListedPlaces';

export function SortChip() {
  const {t} = useTranslation();
  const showSheet = useShowSheet();
  const [order, setOrder] = useAtom(placeOrderAtom);
  const title = t('maps.detail.sort.title');
  const label = t(`maps.detail.sort.${order}`);

  async function chooseOrder() {
    const choice = await showSheet<PlaceOrder>(title, close => (
      <>
        <SheetHeading title={title} />
        <View role="radiogroup" aria-label={title}>
          {PLACE_ORDERS.map(option => (
            <CheckRow
              key={option}
              role="radio"
              isChecked={option === order}
              title={t(`maps.detail.sort.${option}`)}
              subtitle={t(`maps.detail.sort.description.${option}`)}
              subtitleLineCount={2}
              onPress={() => close(option)}
            />
          ))}
        </View>
      </>
    ));
    if (choice) {
      setOrder(choice);
    }
  }

  return (
    <Chip
      icon={ArrowUpDown}
      label={label}
      accessibilityLabel={t('maps.detail.sort.buttonLabel', {order: label})}
      onPress={chooseOrder}
    />
  );
}
