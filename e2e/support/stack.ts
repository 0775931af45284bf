import {getLocalUrl, getPorts} from '../../dev/ports';

// Lets the tests run beside `npm run dev`.
export const E2E_PORT_OFFSET = 10;
export const E2E_PORTS = getPorts(E2E_PORT_OFFSET);

export const SERVER_URL = getLocalUrl(E2E_PORTS.server);
export const MAIL_URL = getLocalUrl(E2E_PORTS.mail);
export const APP_URL = `${getLocalUrl(E2E_PORTS.preview)}/app.html`;
