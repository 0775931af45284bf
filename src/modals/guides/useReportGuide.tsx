import {valibotResolver} from '@hookform/resolvers/valibot';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as v from 'valibot';

import {reportGuide, type ReportReason} from '@/api/guides';
import {MAX_REPORT_DETAILS_LENGTH} from '@/api/limits';
import {Button} from '@/components/Button';
import {CheckMark} from '@/components/CheckMark';
import {FieldError} from '@/components/FieldError';
import {FormTextField} from '@/components/FormTextField';
import {showToast} from '@/components/showToast';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useTextSchema} from '@/hooks/useTextSchema';

import {SheetHeading} from '../SheetHeading';
import {useOnlineAction} from '../useOnlineAction';
import {useSheetDiscardGuard} from '../useSheetDiscardGuard';
import {useShowSheet} from '../useShowSheet';

const REASONS: ReportReason[] = ['privacy', 'offensive', 'spam', 'other'];

interface Report {
  reason: ReportReason;
  details: string;
}

/** Returns a function that opens the form for reporting a guide to the operator. */
export function useReportGuide(): (shareSlug: string) => void {
  const {t} = useTranslation();
  const showSheet = useShowSheet();
  return shareSlug => {
    void showSheet(t('guides.report.title'), close => (
      <ReportForm shareSlug={shareSlug} onSent={close} />
    ));
  };
}

interface Props {
  shareSlug: string;
  onSent: () => void;
}

function ReportForm({shareSlug, onSent}: Props) {
  const {t} = useTranslation();
  const schema = v.object({
    reason: v.picklist(REASONS),
    details: useTextSchema(MAX_REPORT_DETAILS_LENGTH),
  });
  const {control, formState, handleSubmit} = useForm<Report>({
    resolver: valibotResolver(schema),
    defaultValues: {details: ''},
  });
  useSheetDiscardGuard(Boolean(formState.dirtyFields.details));
  const {field, fieldState} = useController({control, name: 'reason'});
  const sendReport = useOnlineAction(
    (client, report: Report) => reportGuide(client, shareSlug, report),
    () => {
      onSent();
      showToast(t('guides.report.sent'));
    },
  );

  return (
    <>
      <SheetHeading
        title={t('guides.report.title')}
        message={t('guides.report.message')}
      />
      <View className="gap-3 px-gutter">
        <View role="radiogroup" aria-label={t('guides.report.reason')}>
          {REASONS.map(reason => (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={reason === field.value}
              onPress={() => field.onChange(reason)}
              className="min-h-11 flex-row items-center gap-3 py-0.5">
              <CheckMark shape="radio" isChecked={reason === field.value} />
              <Text className="flex-1">
                {t(`guides.report.reasons.${reason}`)}
              </Text>
            </Touchable>
          ))}
        </View>
        {fieldState.invalid && (
          <FieldError message={t('guides.report.reasonRequired')} />
        )}
        <FormTextField
          control={control}
          name="details"
          multiline
          label={t('guides.report.details')}
          hint={t('places.form.optional')}
          placeholder={t('guides.report.detailsPlaceholder')}
          characterLimit={MAX_REPORT_DETAILS_LENGTH}
        />
        <Button
          label={t('guides.report.send')}
          isLoading={sendReport.isPending}
          onPress={handleSubmit(report => sendReport.mutate(report))}
        />
      </View>
    </>
  );
}
