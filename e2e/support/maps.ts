import type {Phone} from './Phone';

export async function openMapList(phone: Phone): Promise<void> {
  await phone.press(/switch map$/);
  await phone.press('All maps');
}

export async function openMapDetail(
  phone: Phone,
  title: string,
): Promise<void> {
  await phone.press(/switch map$/);
  await phone.press(`Places in ${title}`);
}
