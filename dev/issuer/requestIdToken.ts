interface IdTokenRequest {
  issuer: string;
  clientId: string;
  email: string;
  nonce: string;
}

/** Runs the authorization code flow against the local issuer, without a window. */
export async function requestIdToken({
  issuer,
  clientId,
  email,
  nonce,
}: IdTokenRequest): Promise<string> {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    // Any page of the issuer works: the code is read from the final URL.
    redirect_uri: `${issuer}/userinfo`,
    nonce,
  });
  const authorization = await fetch(`${issuer}/authorize?${query}`);

  const response = await fetch(`${issuer}/token`, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: clientId,
      code: new URL(authorization.url).searchParams.get('code') ?? '',
      login_hint: email,
    }),
  });
  if (!response.ok) {
    throw new Error(`${issuer}/token responded with ${response.status}.`);
  }
  const tokens: {id_token: string} = await response.json();
  return tokens.id_token;
}
