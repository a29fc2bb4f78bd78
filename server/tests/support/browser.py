"""Uses the hosted pages as a browser without JavaScript does: through their forms and links."""

import re
from html import unescape
from urllib.parse import parse_qsl, urlsplit

EMAIL = "haru@example.com"
REDIRECT_URI = "hitokoma://sign-in"
STATE = "a1B2c3D4e5"
# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def read_mailed_code(inbox, email=EMAIL):
    (code,) = re.findall(r"\d{6}", inbox.list_messages(email)[-1].body)
    return code


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


class Browser:
    """Each action returns its response. `page` is the most recent HTML response."""

    def __init__(self, app, inbox, ip_address="192.0.2.1"):
        self.client = app.test_client()
        self.client.environ_base["REMOTE_ADDR"] = ip_address
        self.page = None
        self._inbox = inbox

    def open_url(self, url, **options):
        response = self.client.open(url, **options)
        if response.location is None:
            self.page = response
        elif response.location.startswith("/"):
            return self.open_url(response.location)
        return response

    def follow_link(self, label):
        return self.open_url(unescape(re.search(f'href="([^"]+)">{label}<', self.page.text)[1]))

    def get_form_action(self, form_index=0):
        return unescape(re.findall(r'<form [^>]*action="([^"]+)"', self.page.text)[form_index])

    def submit_form(self, form_index=0, **fields):
        hidden_fields = re.findall(r'type="hidden" name="(\w+)" value="([^"]*)"', self.page.text)
        form = dict(hidden_fields) | fields
        return self.open_url(self.get_form_action(form_index), method="POST", data=form)

    def open_sign_in(self, **parameters):
        default_parameters = {
            "response_type": "code",
            "client_id": "hitokoma-app",
            "redirect_uri": REDIRECT_URI,
            "state": STATE,
            "code_challenge": CODE_CHALLENGE,
            "code_challenge_method": "S256",
        }
        return self.open_url("/oauth/authorize", query_string=default_parameters | parameters)

    def request_code(self, email=EMAIL):
        self.open_sign_in()
        return self.submit_form(email=email)

    def resend_code(self):
        return self.submit_form(form_index=1)

    def submit_mailed_code(self, email=EMAIL):
        return self.submit_form(code=read_mailed_code(self._inbox, email))

    def authorize_by_email(self, email=EMAIL):
        """Return the redirect to the app."""
        self.request_code(email)
        return self.submit_mailed_code(email)

    def open_apple_page(self):
        """Return the parameters of the authorization request to Apple."""
        return parse_query(self.follow_link("Appleでサインイン").location)

    def return_from_apple(self, form):
        return self.open_url("/sign-in/apple/callback", method="POST", data=form)

    def continue_with_apple(self, apple, **claims):
        return self.return_from_apple(apple.approve_request(self.open_apple_page(), **claims))

    def exchange_code(self, redirect, **fields):
        default_fields = {
            "grant_type": "authorization_code",
            "client_id": "hitokoma-app",
            "code": parse_query(redirect.location)["code"],
            "redirect_uri": REDIRECT_URI,
            "code_verifier": CODE_VERIFIER,
        }
        app_client = self.client.application.test_client()
        return app_client.post("/oauth/token", data=default_fields | fields)

    def sign_in_by_email(self, email=EMAIL):
        """Return an API client with the new session's token."""
        return self._create_api_client(self.authorize_by_email(email))

    def sign_in_with_apple(self, apple, **claims):
        """Return an API client with the new session's token."""
        self.open_sign_in()
        return self._create_api_client(self.continue_with_apple(apple, **claims))

    def _create_api_client(self, redirect):
        grant = self.exchange_code(redirect).json
        api_client = self.client.application.test_client()
        api_client.token = grant["access_token"]
        api_client.user_id = grant["user_id"]
        api_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {api_client.token}"
        return api_client
