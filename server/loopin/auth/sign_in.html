<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Sign in to Loopin</title>
    <link rel="icon" href="static/logo.svg" />
    <link rel="stylesheet" href="static/theme.css" />
    <link rel="stylesheet" href="static/signIn.css" />
    <script src="static/theme.js"></script>
    <script type="module" src="static/signIn.js"></script>
  </head>
  <body>
    <main>
      <header class="brand">
        <img src="static/logo.svg" alt="" width="48" height="48" />
        Loopin
      </header>

      <form id="email-form" novalidate>
        <h1>What’s your email?</h1>
        <p class="description">
          We’ll send you a code to sign in or create your account.
        </p>
        <label for="email-input">Email</label>
        <input
          id="email-input"
          type="email"
          name="email"
          autocomplete="email"
          autocapitalize="none"
          spellcheck="false"
          enterkeyhint="send"
          maxlength="254"
          placeholder="you@example.com"
          aria-describedby="email-error"
          required />
        <p id="email-error" class="error" role="alert"></p>
        <p class="hint">Only used to sign you in. Nobody else sees it.</p>
        <footer>
          <button id="send-button" class="primary-button">Send code</button>
        </footer>
      </form>

      <form id="code-form" novalidate hidden>
        <h1>Enter your code</h1>
        <p class="description">
          We sent six digits to <strong id="recipient"></strong>.<br />
          The code works for 10 minutes.
        </p>
        <div class="code-field">
          <input
            id="code-input"
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            aria-label="Six-digit code"
            aria-describedby="code-error" />
          <div id="code-cells" aria-hidden="true">
            <span></span><span></span><span></span><span></span><span></span>
            <span></span>
          </div>
        </div>
        <p id="code-error" class="error" role="alert"></p>
        <p id="code-status" class="confirmation" role="status"></p>
        <div class="code-actions">
          <button id="resend-button" class="text-button" type="button">
            Resend code
          </button>
          <button id="change-email-button" class="text-button" type="button">
            Change email
          </button>
        </div>
        <footer>
          <button id="verify-button" class="primary-button" disabled>
            Sign in
          </button>
        </footer>
      </form>
    </main>
  </body>
</html>
