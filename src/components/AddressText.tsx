import {Text as NativeText, type TextProps} from 'react-native';

import type {SquareAddress} from '@/square';

import {Text, type TextVariant} from './Text';

interface Props extends TextProps {
  address: Omit<SquareAddress, 'areaCode'>;
  variant?: TextVariant;
}

/** A short address, with its separators in the brand color. */
export function AddressText({
  address,
  variant = 'bodyStrong',
  ...props
}: Props) {
  const separator = <NativeText className="text-brand">{' · '}</NativeText>;
  return (
    <Text variant={variant} {...props}>
      {address.firstWord}
      {separator}
      {address.secondWord}
      {separator}
      {address.blockNumber}
    </Text>
  );
}
