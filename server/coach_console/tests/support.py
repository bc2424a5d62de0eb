from django_otp.oath import totp

OPERATOR_EMAIL = "operator@example.com"
OPERATOR_PASSWORD = "seven green herons"


def generate_code(key):
    return f"{totp(key):06d}"
