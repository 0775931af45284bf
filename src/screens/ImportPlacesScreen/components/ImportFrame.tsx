import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {ScreenFrame} from '@/components/ScreenFrame';

/** The frame that every step of the import shares. */
export function ImportFrame(props: ComponentProps<typeof ScreenFrame>) {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t('files.title')} dismissKind="close" {...props} />
  );
}
