const wideWindowQuery = matchMedia('(min-width: 800px)');

// A wide window gets the panel, whose phone-sized frame loads this page again.
const script = document.createElement('script');
script.src = wideWindowQuery.matches
  ? '/dev/panel/index.bundle?platform=web'
  : '/dev/index.bundle?platform=web';
document.body.append(script);

wideWindowQuery.addEventListener('change', () => location.reload());
