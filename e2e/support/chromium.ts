import which from 'which';

/** In order of preference. The headless shell has no tabs or toolbar to update at each navigation. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Each of these starts a renderer process for every window, or a compositor for every navigation. */
const UNUSED_RENDERER_FEATURES = [
  'RenderDocument',
  'ProactivelySwapBrowsingInstance',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
];

/** Chromium reads only the last --disable-features, so it must repeat what Playwright disables. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export const CHROMIUM_ARGS = [
  // Compositing in software costs less than emulating a GPU.
  '--disable-gpu',
  '--disable-software-rasterizer',
  // A page is open for about a second, in which optimising its scripts costs more CPU time than it saves.
  '--js-flags=--no-opt --no-maglev',
  // Stops the animations of the browser's own toolbar. Pages follow the context's `reducedMotion`.
  '--force-prefers-reduced-motion',
  `--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...UNUSED_RENDERER_FEATURES].join(',')}`,
  // Replaces the click on Sign in, which allows the SOS alarm to sound and which a sign-in through the API lacks.
  '--autoplay-policy=no-user-gesture-required',
];

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH || CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`Set CHROMIUM_PATH, or put one of these on PATH: ${CHROMIUM_COMMANDS.join(', ')}`);
  return executablePath;
}
