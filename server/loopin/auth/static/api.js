const REQUEST_TIMEOUT_MS = 15_000;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

export const ERROR_MESSAGES = {
  validation_failed: 'Enter an email address like you@example.com.',
  invalid_code: 'That code is wrong or has expired. Check it, or resend it.',
  mail_failed: 'We couldn’t send the email. Check the address and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  network: 'We couldn’t reach Loopin. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Try again in a moment.',
};

function formatDuration(seconds) {
  const minutes = Math.max(1, Math.ceil(seconds / SECONDS_PER_MINUTE));
  if (minutes > MINUTES_PER_HOUR) {
    return `${Math.ceil(minutes / MINUTES_PER_HOUR)} hours`;
  }
  return minutes === 1 ? 'a minute' : `${minutes} minutes`;
}

async function readError(response) {
  if (response.status === 429) {
    const duration = formatDuration(
      Number(response.headers.get('Retry-After')),
    );
    return {message: `Too many tries. Wait ${duration}, then try again.`};
  }
  // A proxy's error page is not JSON.
  const {code} = await response.json().catch(() => ({}));
  return {
    message: ERROR_MESSAGES[code] ?? ERROR_MESSAGES.unexpected,
    isInputInvalid: code === 'validation_failed' || code === 'invalid_code',
  };
}

/** Resolves to `{data}` or to `{error: {message, isInputInvalid?}}`. */
export async function postJson(path, body) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(path, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    if (!response.ok) {
      return {error: await readError(response)};
    }
    return {data: response.status === 204 ? null : await response.json()};
  } catch {
    const reason = controller.signal.aborted ? 'timeout' : 'network';
    return {error: {message: ERROR_MESSAGES[reason]}};
  } finally {
    clearTimeout(timer);
  }
}
