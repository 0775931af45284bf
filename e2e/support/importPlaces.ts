import type {Phone} from './Phone';

export async function openMapsList(phone: Phone): Promise<void> {
  await phone.press(/, switch map$/);
  await phone.press(/^All maps/);
}

/** Presses the button that opens the document picker, and picks a file there. */
export async function pickFile(
  phone: Phone,
  fileName: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(/^(Choose a|Choose another|Change|I have the) file$/);
  await (
    await fileChooser
  ).setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
