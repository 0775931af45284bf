import type {LucideIcon} from 'lucide-react-native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconTile} from '@/components/IconTile';

import {SheetHeading} from './SheetHeading';
import {useShowSheet} from './useShowSheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves out the cancel button, for a plain explanation. */
  cancelLabel?: string | null;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** Returns a function that asks in a sheet and resolves to the answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showSheet = useShowSheet();
  return useCallback(
    async confirmation => {
      const answer = await showSheet<boolean>(confirmation.title, close => (
        <ConfirmationContent {...confirmation} onAnswer={close} />
      ));
      return answer ?? false;
    },
    [showSheet],
  );
}

function ConfirmationContent({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive = false,
  onAnswer,
}: Confirmation & {onAnswer: (isConfirmed: boolean) => void}) {
  const {t} = useTranslation();
  const tone = isDestructive ? 'danger' : 'brand';
  return (
    <>
      <SheetHeading
        title={title}
        message={message}
        tile={icon && <IconTile icon={icon} tone={tone} />}
      />
      <View className="gap-2 px-gutter pt-3">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        {cancelLabel !== null && (
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        )}
      </View>
    </>
  );
}
