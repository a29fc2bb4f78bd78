"""Verification of the JWS values that the App Store signs with a certificate chain."""

from base64 import b64decode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification

from hitokoma.billing.errors import InvalidReceiptError

CHAIN_LENGTH = 3
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# The header and payload are untrusted until the signature is verified, so any type can occur.
MALFORMED_DATA_ERRORS = (KeyError, OSError, OverflowError, TypeError, ValueError)
SIGNATURE_ERRORS = (
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


def parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


def verify_signed_data(signed_data: str, trusted_roots: verification.Store) -> dict[str, Any]:
    """Return the payload of signed_data. Certificates must have been valid at its signedDate.

    :raises InvalidReceiptError: signed_data is malformed or does not chain to trusted_roots.
    """
    try:
        unverified = jwt.decode_complete(signed_data, options={"verify_signature": False})
        signed_at = parse_timestamp(unverified["payload"]["signedDate"])
        public_key = _verify_chain(unverified["header"]["x5c"], trusted_roots, signed_at)
        return jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"))
    except MALFORMED_DATA_ERRORS + SIGNATURE_ERRORS as error:
        raise InvalidReceiptError(
            f"App Store signature check failed with {type(error).__name__}"
        ) from error


def _verify_chain(
    encoded_chain: list[str], trusted_roots: verification.Store, signed_at: datetime
) -> EllipticCurvePublicKey:
    if len(encoded_chain) != CHAIN_LENGTH:
        raise ValueError(f"x5c must hold {CHAIN_LENGTH} certificates, not {len(encoded_chain)}")
    # The last certificate is the sender's copy of the root, which proves nothing.
    leaf, intermediate = (
        x509.load_der_x509_certificate(b64decode(encoded)) for encoded in encoded_chain[:2]
    )
    verifier = (
        verification.PolicyBuilder()
        .store(trusted_roots)
        .time(signed_at)
        # The leaf is not a TLS certificate, so the web's rules apply only to its issuers.
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    issuer = verifier.verify(leaf, [intermediate]).chain[1]

    # Apple's root also certifies developers' keys; only these markers identify the App Store.
    leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
    issuer.extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate must hold an elliptic-curve key")
    return public_key
