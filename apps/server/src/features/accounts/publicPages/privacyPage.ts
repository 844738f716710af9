import { DELETION_SUMMARY, PRIVACY_NOTICE, PRIVACY_TOPICS } from '@civic/contract';
import { DELETION_STRINGS } from './deletionStrings';
import { type PageContext, renderDocument } from './document';

export function renderPrivacyPage(context: PageContext): string {
  const { language } = context;
  const notice = PRIVACY_NOTICE[language];
  const { deletedTitle, deletedText, retainedTitle, retainedText } = DELETION_SUMMARY[language];
  const sections = PRIVACY_TOPICS.map(
    (topic) => `<section><h2>${notice[topic].title}</h2><p>${notice[topic].text}</p></section>`,
  );
  const content = `
    <p>${notice.intro}</p>
    <div class="card">${sections.join('')}</div>
    <section class="card">
      <h2>${notice.deletionTitle}</h2>
      <p><b>${deletedTitle}:</b> ${deletedText}</p>
      <p><b>${retainedTitle}:</b> ${retainedText}</p>
      <a href="/delete-account?language=${language}">${DELETION_STRINGS[language].title}</a>
    </section>`;
  return renderDocument(context, notice.title, content);
}
