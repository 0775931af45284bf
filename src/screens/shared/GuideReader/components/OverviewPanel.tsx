import List from 'lucide-react-native/icons/list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {SheetHeading} from '@/modals/SheetHeading';

interface Props {
  placeCount: number;
  onShowList: () => void;
  onStart: () => void;
}

export function OverviewPanel({placeCount, onShowList, onStart}: Props) {
  const {t} = useTranslation();
  return (
    <View>
      <SheetHeading
        title={t('common.placeCount', {count: placeCount})}
        message={t('guides.reader.pickPin')}
      />
      <View className="flex-row gap-2 px-gutter">
        <Button
          icon={List}
          variant="tinted"
          label={t('guides.reader.list')}
          onPress={onShowList}
          className="grow px-4"
        />
        <Button
          label={t('guides.reader.start')}
          onPress={onStart}
          className="shrink grow px-4"
        />
      </View>
    </View>
  );
}
