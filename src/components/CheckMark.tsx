import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {Icon} from './Icon';

interface Props {
  isChecked: boolean;
  shape?: 'checkbox' | 'radio';
}

/** Decorative: the row around it has the role and the checked state. */
export function CheckMark({isChecked, shape = 'checkbox'}: Props) {
  return (
    <View
      className={mergeClassNames(
        'h-6 w-6 items-center justify-center border-2',
        shape === 'radio' ? 'rounded-full' : 'rounded-lg',
        isChecked ? 'border-brand bg-brand' : 'border-text-muted bg-surface',
      )}>
      {isChecked && <Icon icon={Check} tone="onBrand" size={16} />}
    </View>
  );
}
