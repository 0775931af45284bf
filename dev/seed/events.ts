import type {ApiUser} from './ApiUser';

export async function seedEvents(_curator: ApiUser): Promise<void> {}
