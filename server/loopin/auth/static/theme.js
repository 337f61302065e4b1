// A blocking script, so that the first paint already has the app's theme.
const systemTheme = matchMedia('(prefers-color-scheme: dark)').matches
  ? 'dark'
  : 'light';

document.documentElement.dataset.theme =
  new URLSearchParams(location.search).get('theme') ?? systemTheme;
