/** Reads the code from the newest message to `email` in the mail catcher at `mailUrl`. */
export async function fetchSignInCode(
  mailUrl: string,
  email: string,
): Promise<string> {
  const response = await fetch(
    `${mailUrl}/latest?to=${encodeURIComponent(email)}`,
  );
  if (!response.ok) {
    throw new Error(`The mail catcher has no message to ${email}.`);
  }
  const message: {code: string} = await response.json();
  return message.code;
}
