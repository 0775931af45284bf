import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm


def generate_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class DocumentHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_response_only(200)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.documents[self.path]).encode())


class LocalIssuer(HTTPServer):
    """Serves an OpenID Connect discovery document and key set, and signs ID tokens."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), DocumentHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.key = generate_key()
        public_key = RSAAlgorithm.to_jwk(self.key.public_key(), as_dict=True)
        self.documents = {
            "/.well-known/openid-configuration": {
                "issuer": self.url,
                "jwks_uri": f"{self.url}/keys",
            },
            "/keys": {"keys": [{**public_key, "kid": "key-1", "alg": "RS256"}]},
        }

    def sign_token(self, *, key=None, algorithm="RS256", key_id="key-1", **overrides):
        """An override of None leaves that claim out."""
        claims = {
            "iss": self.url,
            "aud": "squarely-app",
            "sub": "subject-1",
            "exp": int(time.time()) + 600,
            "nonce": "nonce-1",
            "email": "aino@example.com",
            "email_verified": True,
            **overrides,
        }
        claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode(claims, self.key if key is None else key, algorithm, {"kid": key_id})
