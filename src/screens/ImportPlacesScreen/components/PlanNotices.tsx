import CopyX from 'lucide-react-native/icons/copy-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {MAX_PLACE_COUNT} from '@/api/limits';
import {CheckRow} from '@/components/CheckRow';
import {IconTile} from '@/components/IconTile';
import {Notice} from '@/components/Notice';

import type {ImportPlan} from '../useImportPlan';

/** Why `plan` saves fewer places than the file has: the limit, and duplicates. */
export function PlanNotices({plan}: {plan: ImportPlan}) {
  const {t} = useTranslation();
  const limitKey = plan.places.length > 0 ? 'overLimit' : 'mapFull';
  return (
    <>
      {plan.overflowCount > 0 && (
        <Notice
          variant="warning"
          icon={TriangleAlert}
          message={t(`files.preview.${limitKey}`, {
            count: plan.overflowCount,
            limit: MAX_PLACE_COUNT,
          })}
          className="mx-gutter"
        />
      )}
      {plan.duplicateCount > 0 && (
        <CheckRow
          role="checkbox"
          isChecked={plan.skipsDuplicates}
          leading={<IconTile icon={CopyX} tone="brand" />}
          title={t('files.preview.skipDuplicates', {
            count: plan.duplicateCount,
          })}
          subtitle={t('files.preview.duplicatesHint')}
          subtitleLineCount={3}
          onPress={() => plan.setSkipsDuplicates(!plan.skipsDuplicates)}
          className="-my-2"
        />
      )}
    </>
  );
}
