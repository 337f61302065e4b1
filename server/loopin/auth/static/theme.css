@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/PretendardStd-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/PretendardStd-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/PretendardStd-Bold.woff2') format('woff2');
}

/* The names and values are those of the app's tokens in src/theme. */
:root {
  color-scheme: light;
  --background: #ffffff;
  --surface-muted: #f2f2f5;
  --border-strong: #8a8a98;
  --text-primary: #141418;
  --text-secondary: #555562;
  --primary: #0e64d3;
  --on-primary: #ffffff;
  --success: #067538;
  --danger: #c70a21;
}

:root[data-theme='dark'] {
  color-scheme: dark;
  --background: #141418;
  --surface-muted: #2e2f37;
  --border-strong: #7a7a88;
  --text-primary: #f7f7f9;
  --text-secondary: #b4b4c0;
  --primary: #67aeff;
  --on-primary: #06204a;
  --success: #5fd99a;
  --danger: #ff8f98;
}
