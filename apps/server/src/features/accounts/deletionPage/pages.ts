import type { CityConfig, Language, ServerErrorCode } from '@civic/contract';
import { coastline } from '@civic/theme';
import { ERROR_MESSAGES, PAGE_STRINGS } from './strings';
import { PAGE_STYLES } from './styles';

interface PageContext {
  cityConfig: CityConfig;
  language: Language;
}

export function renderFormPage(
  context: PageContext,
  { identifier, errorCode }: { identifier: string; errorCode?: ServerErrorCode },
): string {
  const { language } = context;
  const strings = PAGE_STRINGS[language];
  const errorMessage = errorCode && (ERROR_MESSAGES[errorCode]?.[language] ?? strings.genericError);
  const content = `
    ${errorMessage ? `<p role="alert">${errorMessage}</p>` : ''}
    <p>${strings.intro}</p>
    <div class="card">
      <section><h2>${strings.deletedTitle}</h2><p>${strings.deletedText}</p></section>
      <section><h2>${strings.retainedTitle}</h2><p>${strings.retainedText}</p></section>
    </div>
    <form class="card" method="post" action="?language=${language}">
      <div class="field">
        <label for="identifier">${strings.identifier}</label>
        <input id="identifier" name="identifier" value="${escapeHtml(identifier)}" required
          autocomplete="username" autocapitalize="none" spellcheck="false">
      </div>
      <div class="field">
        <label for="password">${strings.password}</label>
        <input id="password" name="password" type="password" required
          autocomplete="current-password" aria-describedby="password-hint">
        <small id="password-hint">${strings.passwordHint}</small>
      </div>
      <label class="checkbox"><input name="confirmation" type="checkbox" required>${strings.confirmation}</label>
      <button>${strings.submit}</button>
    </form>`;
  return renderDocument(context, strings.title, content);
}

export function renderConfirmationPage(context: PageContext): string {
  const { doneTitle, doneText } = PAGE_STRINGS[context.language];
  return renderDocument(context, doneTitle, `<p class="card">${doneText}</p>`);
}

function renderDocument({ cityConfig, language }: PageContext, title: string, content: string): string {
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
        <a href="?language=${otherLanguage}" lang="${otherLanguage}">${PAGE_STRINGS[otherLanguage].languageName}</a>
      </nav>
      <h1>${title}</h1>
      <svg aria-hidden="true" viewBox="0 0 ${coastline.width} ${coastline.height}">${coastlinePaths}</svg>
    </header>
    <main>${content}</main>
  </body>
</html>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
