import type {ComponentProps} from 'react';

import {CheckMark} from './CheckMark';
import {ListRow} from './ListRow';

interface Props extends Omit<
  ComponentProps<typeof ListRow>,
  'aria-checked' | 'trailing'
> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

export function CheckRow({role, isChecked, ...rowProps}: Props) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark shape={role} isChecked={isChecked} />}
      {...rowProps}
    />
  );
}
