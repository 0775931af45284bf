import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

/** A trimmed text field. It is required when `emptyMessage` is given. */
export function useTextSchema(maxLength: number, emptyMessage?: string) {
  const {t} = useTranslation();
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(emptyMessage === undefined ? 0 : 1, emptyMessage),
    v.maxCodePoints(maxLength, t('common.tooLong', {maxLength})),
  );
}
