import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {SheetHeading} from '@/modals/SheetHeading';

const STEP_NUMBERS = [1, 2, 3] as const;

export type ImportSource =
  'googleMaps' | 'myMaps' | 'organicMaps' | 'spreadsheet';

interface Props {
  source: ImportSource;
  onPickFile: () => void;
}

/** How to get a file out of another app. */
export function SourceInstructions({source, onPickFile}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <SheetHeading title={t(`files.sources.${source}.title`)} />
      <View className="gap-4 px-gutter pt-1">
        {STEP_NUMBERS.map(stepNumber => (
          <View key={stepNumber} className="flex-row items-start gap-3">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-lg bg-brand-tint">
              <Text variant="label" tone="brand">
                {stepNumber}
              </Text>
            </View>
            <Text selectable className="flex-1 pt-0.5">
              {t(`files.sources.${source}.step${stepNumber}`)}
            </Text>
          </View>
        ))}
        <Button
          label={t('files.haveFile')}
          onPress={onPickFile}
          className="mt-2"
        />
      </View>
    </>
  );
}
