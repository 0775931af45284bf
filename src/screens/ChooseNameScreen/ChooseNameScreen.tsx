import {useTranslation} from 'react-i18next';

import {useSessionManager} from '@/hooks/useSession';
import {DisplayNameForm} from '@/screens/shared/DisplayNameForm';

/** The navigator replaces this screen as soon as the account has a name. */
export function ChooseNameScreen() {
  const {t} = useTranslation();
  const manager = useSessionManager();
  return (
    <DisplayNameForm
      title={t('signIn.name.title')}
      submitLabel={t('signIn.name.submit')}
      onDismiss={() => manager.signOut()}
    />
  );
}
