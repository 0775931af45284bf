// An OpenID Connect issuer that approves every sign-in without asking.
import {Events, OAuth2Server, type MutableToken} from 'oauth2-mock-server';

import {getLocalUrl, PORTS} from '../ports';

// The identity of a phone build, which sends no `login_hint`.
const DEFAULT_EMAIL = 'social@squarely.test';

function addEmailClaims(token: MutableToken, request: {body: object}): void {
  const email =
    'login_hint' in request.body ? request.body.login_hint : DEFAULT_EMAIL;
  Object.assign(token.payload, {sub: email, email, email_verified: true});
}

async function startIssuer(): Promise<void> {
  const server = new OAuth2Server();
  server.issuer.url = getLocalUrl(PORTS.issuer);
  server.service.on(Events.BeforeTokenSigning, addEmailClaims);
  await server.issuer.keys.generate('RS256');
  await server.start(PORTS.issuer, '127.0.0.1');
}

void startIssuer();
