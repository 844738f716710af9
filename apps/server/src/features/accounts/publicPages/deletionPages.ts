import { PRIVACY_NOTICE, type ServerErrorCode } from '@civic/contract';
import { DELETION_STRINGS, ERROR_MESSAGES } from './deletionStrings';
import { escapeHtml, type PageContext, renderDocument } from './document';

export function renderFormPage(
  context: PageContext,
  { identifier, errorCode }: { identifier: string; errorCode?: ServerErrorCode },
): string {
  const { language } = context;
  const strings = DELETION_STRINGS[language];
  const errorMessage = errorCode && (ERROR_MESSAGES[errorCode]?.[language] ?? strings.genericError);
  // After a refusal, the fragment in `action` scrolls to the form and its error.
  const content = `
    <p>${strings.intro}</p>
    <div class="card">
      <section><h2>${strings.deletedTitle}</h2><p>${strings.deletedText}</p></section>
      <section><h2>${strings.retainedTitle}</h2><p>${strings.retainedText}</p></section>
    </div>
    <form id="form" class="card" method="post" action="?language=${language}#form">
      ${errorMessage ? `<p role="alert">${errorMessage}</p>` : ''}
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
    </form>
    <a href="/privacy?language=${language}">${PRIVACY_NOTICE[language].title}</a>`;
  return renderDocument(context, strings.title, content);
}

export function renderConfirmationPage(context: PageContext): string {
  const { doneTitle, doneText } = DELETION_STRINGS[context.language];
  return renderDocument(context, doneTitle, `<p class="card">${doneText}</p>`);
}
