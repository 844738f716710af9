import type { CityConfig, Language } from '@civic/contract';
import { coastline } from '@civic/theme';
import { PAGE_STYLES } from './styles';

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', te: 'తెలుగు' };

export interface PageContext {
  cityConfig: CityConfig;
  language: Language;
}

export function renderDocument({ cityConfig, language }: PageContext, title: string, content: string): string {
  const cityName = escapeHtml(language === 'te' ? cityConfig.cityNameTelugu : cityConfig.cityName);
  const otherLanguage = language === 'te' ? 'en' : 'te';
  const coastlinePaths = coastline.paths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · ${cityName}</title>
    <style>${PAGE_STYLES}</style>
  </head>
  <body>
    <header>
      <nav>
        ${cityName}
        <a href="?language=${otherLanguage}" lang="${otherLanguage}">${LANGUAGE_NAMES[otherLanguage]}</a>
      </nav>
      <h1>${title}</h1>
      <svg aria-hidden="true" viewBox="0 0 ${coastline.width} ${coastline.height}">${coastlinePaths}</svg>
    </header>
    <main>${content}</main>
  </body>
</html>`;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
