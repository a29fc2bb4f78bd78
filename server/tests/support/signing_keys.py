import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm


def generate_rsa_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


class TokenIssuer:
    """Signs RS256 tokens and publishes its key as a JSON Web Key Set."""

    KEY_ID = "key-1"

    def __init__(self):
        self._private_key = generate_rsa_key()

    def sign_token(self, claims):
        return jwt.encode(
            claims, jwt.Key.load(self._private_key, "RS256"), headers={"kid": self.KEY_ID}
        )

    def get_key_set(self):
        key = RSAAlgorithm.to_jwk(self._private_key.public_key(), as_dict=True)
        return {"keys": [{**key, "kid": self.KEY_ID, "use": "sig", "alg": "RS256"}]}
