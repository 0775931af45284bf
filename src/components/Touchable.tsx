import {Pressable, type PressableProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

/** The base of every control: a role, a pressed state and a disabled state. */
export function Touchable({className, disabled, ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClassNames(
        'active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
