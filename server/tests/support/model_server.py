import json
from threading import Event

from werkzeug import Request, Response


class ModelServer:
    """A WSGI stand-in for /v1/chat/completions that records requests and returns `content`."""

    def __init__(self):
        self.bodies = []
        self.authorizations = []
        self.status = 200
        self.content = '{"answer": "海です。", "citedEntryIds": [1], "tags": ["海"]}'
        self.may_respond = Event()
        self.may_respond.set()

    def get_last_user_message(self):
        return json.loads(self.bodies[-1]["messages"][1]["content"])

    @Request.application
    def __call__(self, request):
        if request.path != "/v1/chat/completions":
            return Response(status=404)
        self.bodies.append(request.json)
        self.authorizations.append(request.headers.get("Authorization"))
        self.may_respond.wait()
        body = {"choices": [{"message": {"role": "assistant", "content": self.content}}]}
        return Response(json.dumps(body), self.status, mimetype="application/json")
