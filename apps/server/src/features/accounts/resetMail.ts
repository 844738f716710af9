import { type CityConfig, type Language, RESET_CODE_TTL_MINUTES, type User } from '@civic/contract';
import type { MailMessage } from '../../integrations/mailer';

/** The subject omits the code, because a locked phone shows it. The Telugu is model-written. */
export function buildResetMail(
  { cityName, cityNameTelugu }: CityConfig,
  { email, username, language }: Pick<User, 'email' | 'username' | 'language'>,
  code: string,
): MailMessage {
  const contentByLanguage: Record<Language, { subject: string; paragraphs: string[] }> = {
    en: {
      subject: `${cityName} citizen services: your password reset code`,
      paragraphs: [
        'Enter this code to choose a new password:',
        code,
        `It works once, for ${RESET_CODE_TTL_MINUTES} minutes. Do not share it. City officials never ask for it.`,
        `Your username: ${username}`,
        'If you did not ask for a code, ignore this message. Your password has not changed.',
      ],
    },
    te: {
      subject: `${cityNameTelugu} పౌర సేవలు: మీ పాస్‌వర్డ్ రీసెట్ కోడ్`,
      paragraphs: [
        'కొత్త పాస్‌వర్డ్ ఎంచుకోవడానికి ఈ కోడ్ ఇవ్వండి:',
        code,
        `ఇది ${RESET_CODE_TTL_MINUTES} నిమిషాల లోపు ఒక్కసారే పని చేస్తుంది. దీన్ని ఎవరికీ చెప్పవద్దు. నగర అధికారులు దీన్ని ఎప్పుడూ అడగరు.`,
        `మీ యూజర్‌నేమ్: ${username}`,
        'మీరు కోడ్ అడగకపోతే ఈ సందేశాన్ని పట్టించుకోవద్దు. మీ పాస్‌వర్డ్ మారలేదు.',
      ],
    },
  };
  const { subject, paragraphs } = contentByLanguage[language];
  return { to: email, subject, text: `${paragraphs.join('\n\n')}\n` };
}
