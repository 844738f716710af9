import { DELETION_SUMMARY, type Language, type ServerErrorCode } from '@civic/contract';

const englishStrings = {
  title: 'Delete your account',
  intro: 'This deletes your account in the Vizag Citizen app. It cannot be undone.',
  ...DELETION_SUMMARY.en,
  identifier: 'Username or email',
  password: 'Password',
  passwordHint: 'Forgot it? Choose “Forgot password?” on the app’s sign-in screen.',
  confirmation: 'I understand that this cannot be undone.',
  submit: 'Delete my account',
  doneTitle: 'Your account is deleted',
  doneText: 'You can register again in the app at any time.',
  genericError: 'Something went wrong on our side. Please try again in a moment.',
};

/** The Telugu is model-written. */
export const DELETION_STRINGS: Record<Language, Record<keyof typeof englishStrings, string>> = {
  en: englishStrings,
  te: {
    title: 'మీ ఖాతాను తొలగించండి',
    intro: 'ఇది Vizag Citizen యాప్‌లోని మీ ఖాతాను తొలగిస్తుంది. దీన్ని వెనక్కి తీసుకోలేరు.',
    ...DELETION_SUMMARY.te,
    identifier: 'యూజర్‌నేమ్ లేదా ఈమెయిల్',
    password: 'పాస్‌వర్డ్',
    passwordHint: 'మర్చిపోయారా? యాప్ సైన్ ఇన్ స్క్రీన్‌లో “పాస్‌వర్డ్ మర్చిపోయారా?” ఎంచుకోండి.',
    confirmation: 'దీన్ని వెనక్కి తీసుకోలేనని నాకు తెలుసు.',
    submit: 'నా ఖాతాను తొలగించండి',
    doneTitle: 'మీ ఖాతా తొలగించబడింది',
    doneText: 'యాప్‌లో ఎప్పుడైనా మళ్లీ నమోదు చేసుకోవచ్చు.',
    genericError: 'మా వైపు పొరపాటు జరిగింది. కాసేపటి తర్వాత మళ్లీ ప్రయత్నించండి.',
  },
};

export const ERROR_MESSAGES: Partial<Record<ServerErrorCode, Record<Language, string>>> = {
  invalidInput: {
    en: 'Enter your username or email and your password, and tick the box.',
    te: 'మీ యూజర్‌నేమ్ లేదా ఈమెయిల్, పాస్‌వర్డ్ ఇచ్చి, పెట్టెలో టిక్ పెట్టండి.',
  },
  invalidCredentials: { en: 'The username or password is not right.', te: 'యూజర్‌నేమ్ లేదా పాస్‌వర్డ్ సరిగా లేదు.' },
  forbidden: {
    en: 'An official’s account cannot be deleted here. Ask your administrator.',
    te: 'అధికారి ఖాతాను ఇక్కడ తొలగించలేరు. మీ అడ్మినిస్ట్రేటర్‌ను అడగండి.',
  },
  rateLimited: {
    en: 'Too many attempts. Please wait a few minutes and try again.',
    te: 'చాలాసార్లు ప్రయత్నించారు. కొన్ని నిమిషాలు ఆగి మళ్లీ ప్రయత్నించండి.',
  },
};
