export const CODE_LENGTH = 6;

/** The code in typed digits, or in pasted text such as the email's subject. */
export function extractCode(text: string): string {
  const completeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (completeCode ?? text).replace(/\D/g, '').slice(-CODE_LENGTH);
}
