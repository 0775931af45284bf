import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

interface Props {
  children: ReactNode;
  /** Aligns with a screen's gutter instead of with the bars over a map. */
  isInForm?: boolean;
}

/** A sideways-scrolling row. Its padding leaves room for the chips' shadows. */
export function ChipRow({children, isInForm = false}: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mb-5 -mt-2 grow-0"
      contentContainerClassName={mergeClassNames(
        'gap-2 pb-5 pt-2',
        isInForm ? 'px-gutter' : 'px-4',
      )}>
      {children}
    </ScrollView>
  );
}
