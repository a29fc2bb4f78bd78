"""Signs transactions and notifications as the App Store does, with a generated chain."""

from base64 import b64encode
from datetime import timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from hitokoma.config import AppStoreConfig
from tests.support.clock import NOW

BUNDLE_ID = "example.hitokoma"
APP_APPLE_ID = 1234567890
PRODUCT_ID = "hitokoma_plus_monthly"
BILLING_PERIOD = timedelta(days=30)
CERTIFICATE_EXPIRES_AT = NOW + timedelta(days=365)
LEAF_MARKER = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_MARKER = "1.2.840.113635.100.6.2.1"

ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = range(1, 6)


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


class CertifiedKey:
    def __init__(self, common_name, *, is_authority, issuer=None, marker=None):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        issuer = issuer or self
        builder = x509.CertificateBuilder(
            issuer_name=issuer.name,
            subject_name=self.name,
            public_key=self.private_key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=NOW - timedelta(days=365),
            not_valid_after=CERTIFICATE_EXPIRES_AT,
        )
        builder = builder.add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        builder = builder.add_extension(_build_key_usage(is_authority), critical=True)
        if marker:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker), b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        certificate = builder.sign(issuer.private_key, hashes.SHA256())
        self.certificate = certificate.public_bytes(Encoding.DER)


def _build_key_usage(is_authority):
    return x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


class AppStoreSigner:
    def __init__(self, leaf_marker=LEAF_MARKER, intermediate_marker=INTERMEDIATE_MARKER):
        root = CertifiedKey("Root", is_authority=True)
        intermediate = CertifiedKey(
            "Intermediate", is_authority=True, issuer=root, marker=intermediate_marker
        )
        leaf = CertifiedKey("Leaf", is_authority=False, issuer=intermediate, marker=leaf_marker)
        self.signing_key = jwt.Key.load(leaf.private_key, "ES256")
        self.chain = [leaf.certificate, intermediate.certificate, root.certificate]
        self.config = AppStoreConfig(
            bundle_id=BUNDLE_ID,
            app_apple_id=APP_APPLE_ID,
            product_id=PRODUCT_ID,
            root_certificates=(root.certificate,),
        )

    def sign_payload(self, payload, signed_at):
        claims = {"signedDate": convert_to_milliseconds(signed_at), **payload}
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self.chain]}
        return jwt.encode(claims, self.signing_key, headers=headers)

    def sign_transaction(self, buyer_id=None, purchased_at=NOW, signed_at=None, **fields):
        transaction = {
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": PRODUCT_ID,
            "originalTransactionId": "2000000912345678",
            "purchaseDate": convert_to_milliseconds(purchased_at),
            "expiresDate": convert_to_milliseconds(purchased_at + BILLING_PERIOD),
        }
        if buyer_id:
            transaction["appAccountToken"] = str(buyer_id)
        return self.sign_payload(transaction | fields, signed_at or purchased_at)

    def sign_notification(
        self, notification_type, transaction, signed_at, status=ACTIVE, renewal_info=None, **fields
    ):
        renewal_info = {"autoRenewStatus": 1, **(renewal_info or {})}
        data = {
            "appAppleId": APP_APPLE_ID,
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "signedTransactionInfo": transaction,
            "signedRenewalInfo": self.sign_payload(renewal_info, signed_at),
            "status": status,
        }
        notification = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "data": data | fields,
        }
        return self.sign_payload(notification, signed_at)
