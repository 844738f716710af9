import { type CityConfig, INVITATION_TTL_DAYS, type User } from '@civic/contract';
import type { MailMessage } from '../../integrations/mailer';

// Both mails are in both languages, because an official may not have chosen one yet. The Telugu is model-written.

export function buildInvitationMail(
  { cityName, cityNameTelugu }: CityConfig,
  { name, username, email }: Pick<User, 'name' | 'username' | 'email'>,
  code: string,
): MailMessage {
  const paragraphs = [
    `Dear ${name},`,
    `You now have a staff account for ${cityName} citizen services. Your username is ${username}. Choose your password in one of these two ways, then sign in.`,
    `In the city console, on a computer: choose "I have a code" on the sign-in page, and enter ${email} with this code. It works once, for ${INVITATION_TTL_DAYS} days.`,
    code,
    `In the phone app: tap "Sign in", then "Forgot password?", and enter ${email}. We mail you a new code to enter there. This works on any day, and in the console too.`,
    'Do not share a code or your password, not even with an administrator.',
    `${cityNameTelugu} పౌర సేవల్లో మీకు సిబ్బంది ఖాతా తెరిచారు. మీ యూజర్‌నేమ్: ${username}. ఫోన్ యాప్‌లో "సైన్ ఇన్", తర్వాత "పాస్‌వర్డ్ మర్చిపోయారా?" నొక్కి ${email} ఇవ్వండి. ఈమెయిల్‌లో వచ్చే కొత్త కోడ్‌తో పాస్‌వర్డ్ ఎంచుకోండి. కోడ్‌ను గానీ పాస్‌వర్డ్‌ను గానీ ఎవరికీ చెప్పవద్దు.`,
  ];
  const subject = `${cityName} citizen services: set the password of your staff account`;
  return { to: email, subject, text: `${paragraphs.join('\n\n')}\n` };
}

export function buildEmailChangeMail(
  { cityName }: CityConfig,
  { actorName, previousEmail, email }: { actorName: string; previousEmail: string; email: string },
): MailMessage {
  const paragraphs = [
    `${actorName} changed the email address of your staff account to ${email}. Password reset codes now go there.`,
    'If you did not ask for this, tell the head of your department at once.',
    `${actorName} మీ సిబ్బంది ఖాతా ఈమెయిల్‌ను ${email} గా మార్చారు. ఇకపై పాస్‌వర్డ్ రీసెట్ కోడ్‌లు అక్కడికే వెళ్తాయి. మీరు ఈ మార్పు కోరకపోతే వెంటనే మీ విభాగాధిపతికి తెలపండి.`,
  ];
  const subject = `${cityName} citizen services: the email address of your staff account was changed`;
  return { to: previousEmail, subject, text: `${paragraphs.join('\n\n')}\n` };
}
