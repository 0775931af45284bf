import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '@/types/navigation';

import {DisplayNameForm} from './DisplayNameForm';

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
