import {Text} from './Text';

const MAX_SHORT_LENGTH = 28;
const SMALLER_VARIANTS = {title: 'heading', heading: 'bodyStrong'} as const;

export function isLongHeading(text: string): boolean {
  return text.length > MAX_SHORT_LENGTH;
}

interface Props {
  text: string;
  variant: keyof typeof SMALLER_VARIANTS;
}

/** Sets a long text one size below `variant`, so that the actions under it stay in view. */
export function FittedHeading({text, variant}: Props) {
  return (
    <Text
      role="heading"
      variant={isLongHeading(text) ? SMALLER_VARIANTS[variant] : variant}
      className="max-w-full">
      {text}
    </Text>
  );
}
