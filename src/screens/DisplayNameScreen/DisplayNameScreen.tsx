import {useTranslation} from 'react-i18next';

import {DisplayNameForm} from '@/screens/shared/DisplayNameForm';
import type {ScreenProps} from '@/types/navigation';

export function DisplayNameScreen({navigation}: ScreenProps<'DisplayName'>) {
  const {t} = useTranslation();
  return (
    <DisplayNameForm
      title={t('settings.yourName')}
      submitLabel={t('common.save')}
      onSaved={navigation.goBack}
    />
  );
}
