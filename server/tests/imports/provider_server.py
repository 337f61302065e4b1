"""A loopback server that answers like Overpass on POST and like Refuge Restrooms on GET."""

import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl, urlsplit


@dataclass(frozen=True)
class ReceivedRequest:
    user_agent: str
    parameters: dict


class ProviderServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ProviderHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/"
        self.elements = []
        # Newest first, as the directory orders them.
        self.rows = []
        self.requests = []
        # (status, body) by the request's number, from 1, in place of the usual response.
        self.overrides = {}
        # Runs after the first page is served, to shift the later ones.
        self.after_first_page = lambda: None


class ProviderHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.record_request(self.rfile.read(int(self.headers["Content-Length"])).decode())
        self.send_body(json.dumps({"version": 0.6, "elements": self.server.elements}), {})

    def do_GET(self):
        parameters = self.record_request(urlsplit(self.path).query)
        page = int(parameters.get("page", 1))
        page_size = min(int(parameters.get("per_page", 10)), 100)
        body = json.dumps(self.server.rows[(page - 1) * page_size : page * page_size])
        headers = {"X-Total": str(len(self.server.rows))}
        if page == 1:
            self.server.after_first_page()
        self.send_body(body, headers)

    def record_request(self, query):
        parameters = dict(parse_qsl(query))
        self.server.requests.append(ReceivedRequest(self.headers["User-Agent"], parameters))
        return parameters

    def send_body(self, body, headers):
        status, body = self.server.overrides.get(len(self.server.requests), (200, body))
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body.encode())

    def log_message(self, *_):
        pass
