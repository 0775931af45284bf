export const COURIER = {
  email: 'aino@example.com',
  displayName: 'Aino',
  description: 'Courier with a guide and a festival crew',
};

export const CREW_MEMBER = {
  email: 'mika@example.com',
  displayName: 'Mika',
  description: 'Member of Aino’s crew',
};

export const CURATOR = {
  email: 'kaisa@example.com',
  displayName: 'Kaisa',
  description: 'Event curator',
};

const NEW_ACCOUNT = {email: 'new@example.com', description: 'New account'};

export const TEST_LOGINS = [COURIER, CREW_MEMBER, CURATOR, NEW_ACCOUNT];
