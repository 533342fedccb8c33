const BASE_FONT_SIZE_PX = 16;
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; font-src data:";

// Runs in the web view. A link's href is a help topic, which the app opens.
const PAGE_SCRIPT = `
  function showSection(anchor) {
    document.querySelector('.current')?.classList.remove('current');
    const section = document.getElementById(anchor);
    section?.classList.add('current');
    section?.scrollIntoView();
  }
  document.addEventListener('click', (event) => {
    const link = event.target.closest('a');
    if (!link) return;
    event.preventDefault();
    window.ReactNativeWebView.postMessage(link.getAttribute('href'));
  });`;

/**
 * @param {string} anchor
 * @returns {string} JavaScript that scrolls an open page to the section, and again once fonts have moved the text
 */
export function createShowSectionScript(anchor) {
  const call = `showSection("${encodeURIComponent(anchor)}")`;
  // The final value must be one that the iOS web view can return to the app, which a promise is not.
  return `${call}; document.fonts.ready.then(() => ${call}); true;`;
}

function createRootRule({ colors, isDark, fontScale }) {
  const variables = Object.entries(colors)
    .filter(([, color]) => typeof color === 'string')
    .map(([name, color]) => `--${name}: ${color};`);
  const colorScheme = isDark ? 'dark' : 'light';
  return `:root { font-size: ${BASE_FONT_SIZE_PX * fontScale}px; color-scheme: ${colorScheme}; ${variables.join(' ')} }`;
}

/**
 * Builds a self-contained page, whose policy forbids every network request.
 *
 * @param {{html: string, styleSheet: string}} guide
 * @param {{colors: object, isDark: boolean, fontScale: number, anchor: string|null}} options
 * @returns {string} HTML
 */
export function createReaderPage(guide, { anchor, ...appearance }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${createRootRule(appearance)} ${guide.styleSheet}</style>
</head>
<body>
<main>${guide.html}</main>
<script>${PAGE_SCRIPT} ${anchor ? createShowSectionScript(anchor) : ''}</script>
</body>
</html>`;
}
