import {ERROR_MESSAGES, postJson} from './api.js';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 45_000;

const emailForm = document.getElementById('email-form');
const emailInput = document.getElementById('email-input');
const sendButton = document.getElementById('send-button');
const codeForm = document.getElementById('code-form');
const codeInput = document.getElementById('code-input');
const codeCells = [...document.getElementById('code-cells').children];
const codeStatus = document.getElementById('code-status');
const recipient = document.getElementById('recipient');
const resendButton = document.getElementById('resend-button');
const changeEmailButton = document.getElementById('change-email-button');
const verifyButton = document.getElementById('verify-button');

let email = '';
let busyButton = null;
// A deadline, because timers stop while the user is in their mail app.
let resendDeadline = 0;

function render() {
  const code = codeInput.value;
  const activeIndex = Math.min(codeInput.selectionStart, CODE_LENGTH - 1);
  codeCells.forEach((cell, index) => {
    cell.textContent = code[index] ?? '';
    cell.classList.toggle('active', index === activeIndex);
  });
  verifyButton.disabled = code.length < CODE_LENGTH;

  const remainingSeconds = Math.ceil((resendDeadline - Date.now()) / 1000);
  resendButton.disabled = remainingSeconds > 0;
  resendButton.textContent = resendButton.disabled
    ? `Resend code in 0:${String(remainingSeconds).padStart(2, '0')}`
    : 'Resend code';

  for (const button of [sendButton, resendButton, verifyButton]) {
    button.setAttribute('aria-busy', String(button === busyButton));
  }
}

function setError(input, error) {
  const errorId = input.getAttribute('aria-describedby');
  document.getElementById(errorId).textContent = error?.message ?? '';
  input.setAttribute('aria-invalid', String(error?.isInputInvalid ?? false));
  codeStatus.textContent = '';
}

function showForm(form) {
  emailForm.hidden = form !== emailForm;
  codeForm.hidden = form !== codeForm;
  form.querySelector('input').focus();
  render();
}

async function sendRequest({button, input, path, body}) {
  busyButton = button;
  setError(input, null);
  render();
  const result = await postJson(path, body);
  busyButton = null;
  setError(input, result.error);
  render();
  return result;
}

/** Resolves to whether the code was sent. */
async function requestCode(button, input) {
  const {error} = await sendRequest({
    button,
    input,
    path: 'request-code',
    body: {email},
  });
  if (error) {
    return false;
  }
  recipient.textContent = email;
  resendDeadline = Date.now() + RESEND_DELAY_MS;
  codeInput.value = '';
  setError(codeInput, null);
  showForm(codeForm);
  return true;
}

async function verifyCode() {
  if (busyButton || codeInput.value.length < CODE_LENGTH) {
    return;
  }
  const {data: tokens, error} = await sendRequest({
    button: verifyButton,
    input: codeInput,
    path: 'verify-code',
    body: {email, code: codeInput.value},
  });
  if (error) {
    // Selected, so that typing or pasting replaces the refused code.
    codeInput.focus();
    codeInput.select();
    render();
    return;
  }
  // The code is consumed; the spinner stays until the app closes the page.
  busyButton = verifyButton;
  render();
  window.ReactNativeWebView.postMessage(
    JSON.stringify({type: 'signedIn', ...tokens}),
  );
}

function setCode(text) {
  codeInput.value = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
  setError(codeInput, null);
  render();
}

emailForm.addEventListener('submit', event => {
  event.preventDefault();
  if (busyButton) {
    return;
  }
  if (!emailInput.validity.valid) {
    setError(emailInput, {
      message: ERROR_MESSAGES.validation_failed,
      isInputInvalid: true,
    });
    emailInput.focus();
    return;
  }
  email = emailInput.value;
  requestCode(sendButton, emailInput);
});

emailInput.addEventListener('input', () => setError(emailInput, null));

codeForm.addEventListener('submit', event => {
  event.preventDefault();
  verifyCode();
});

codeInput.addEventListener('input', () => {
  const previousCode = codeCells.map(cell => cell.textContent).join('');
  setCode(codeInput.value);
  // A seventh digit must not submit the same code again.
  if (codeInput.value !== previousCode) {
    verifyCode();
  }
});

codeInput.addEventListener('paste', event => {
  event.preventDefault();
  setCode(event.clipboardData.getData('text'));
  verifyCode();
});

// The input's own text is invisible, so a tap must not move the caret into it.
codeInput.addEventListener('click', () => {
  codeInput.setSelectionRange(CODE_LENGTH, CODE_LENGTH);
  render();
});

resendButton.addEventListener('click', async () => {
  if (!busyButton && (await requestCode(resendButton, codeInput))) {
    codeStatus.textContent = 'We sent a new code. Use the latest one.';
  }
});

changeEmailButton.addEventListener('click', () => {
  if (!busyButton) {
    showForm(emailForm);
  }
});

setInterval(render, 250);
showForm(emailForm);
