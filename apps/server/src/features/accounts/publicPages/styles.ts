import { type Colors, darkColors, lightColors, MIN_TOUCH_TARGET, radius } from '@civic/theme';
import { FONT_FACE_RULES } from './fonts';

function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const PAGE_STYLES = `${FONT_FACE_RULES}
  :root { color-scheme: light dark; ${formatColorVariables(lightColors)} }
  @media (prefers-color-scheme: dark) { :root { ${formatColorVariables(darkColors)} } }
  * { box-sizing: border-box; margin: 0; }
  :focus-visible { outline: 2px solid currentColor; outline-offset: 2px; }
  body {
    display: grid; gap: 12px; max-width: 520px; margin: auto; padding: 16px 16px 32px; overflow-wrap: anywhere;
    background: var(--background); color: var(--text); font: 1rem/1.45 Figtree, 'Noto Sans Telugu', sans-serif;
  }
  body:lang(te) { line-height: 1.7; }
  header { overflow: hidden; border-radius: ${radius.card}px; background: var(--header); color: var(--onHeader); }
  header svg { display: block; margin: -32px 0 -16px; pointer-events: none; }
  nav { display: flex; align-items: center; justify-content: space-between; padding-left: 16px; font-weight: 600; }
  nav a { min-height: ${MIN_TOUCH_TARGET}px; padding: 12px 16px; color: inherit; }
  h1 { position: relative; padding: 0 48px 0 16px; font-size: 1.625rem; font-weight: 600; }
  h2, label, b { font-weight: 600; }
  h1:lang(en) { line-height: 1.2; }
  h2 { font-size: 1.125rem; }
  b { color: var(--text); }
  a { text-underline-offset: 0.3em; }
  section { display: grid; gap: 4px; }
  section + section { margin-top: 4px; padding-top: 16px; border-top: 1px solid var(--border); }
  p, small { color: var(--textMuted); }
  main a { justify-self: start; padding: 12px 0; color: var(--primary); font-weight: 600; }
  main, .card { display: grid; gap: 12px; }
  .card { padding: 16px; border-radius: ${radius.card}px; background: var(--surface); box-shadow: 0 1px 4px var(--shadow); }
  .field { display: grid; gap: 6px; }
  .field input, button { width: 100%; min-height: 52px; padding: 8px 16px; border-radius: ${radius.control}px; font: inherit; }
  .field input { border: 1px solid var(--inputBorder); background: var(--surface); color: inherit; }
  .checkbox { display: flex; align-items: center; gap: 12px; min-height: ${MIN_TOUCH_TARGET}px; font-weight: 400; }
  .checkbox input { flex: none; width: 24px; height: 24px; accent-color: var(--primary); }
  button, [role='alert'] { background: var(--dangerTint); color: var(--danger); font-weight: 600; }
  button { border: 0; cursor: pointer; }
  button:active { opacity: 0.7; }
  [role='alert'] { padding: 12px 16px; border-radius: ${radius.control}px; }
`;
