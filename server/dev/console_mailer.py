class ConsoleMailer:
    """Prints sign-in codes instead of mailing them."""

    def __init__(self) -> None:
        self.last_codes: dict[str, str] = {}

    async def send_sign_in_code(self, email: str, code: str) -> None:
        self.last_codes[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)
