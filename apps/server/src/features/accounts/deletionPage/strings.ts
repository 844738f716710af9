import type { Language, ServerErrorCode } from '@civic/contract';

const englishStrings = {
  languageName: 'English',
  title: 'Delete your account',
  intro: 'This deletes your account in the city’s citizen services app. It cannot be undone.',
  deletedTitle: 'What is deleted',
  deletedText:
    'Your profile, saved tax accounts, health updates and comments on toilets. You are signed out on every phone.',
  retainedTitle: 'What the city keeps',
  retainedText:
    'Your complaints and SOS alerts, with their text, photos and location, but without your name and mobile number. Star ratings stay in the averages. Copies already passed to the grievance system and the command centre stay there. A citizen portal account is not affected.',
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
export const PAGE_STRINGS: Record<Language, typeof englishStrings> = {
  en: englishStrings,
  te: {
    languageName: 'తెలుగు',
    title: 'మీ ఖాతాను తొలగించండి',
    intro: 'ఇది నగర పౌర సేవల యాప్‌లోని మీ ఖాతాను తొలగిస్తుంది. దీన్ని వెనక్కి తీసుకోలేరు.',
    deletedTitle: 'తొలగిపోయేవి',
    deletedText: 'మీ ప్రొఫైల్, సేవ్ చేసిన పన్ను ఖాతాలు, ఆరోగ్య వివరాలు, మరుగుదొడ్లపై వ్యాఖ్యలు. అన్ని ఫోన్‌లలో మీరు సైన్ అవుట్ అవుతారు.',
    retainedTitle: 'నగరం వద్ద ఉండేవి',
    retainedText:
      'మీ ఫిర్యాదులు, SOS హెచ్చరికలు వాటి వివరణ, ఫోటోలు, లొకేషన్‌తో ఉంటాయి; మీ పేరు, మొబైల్ నంబర్ ఉండవు. స్టార్ రేటింగ్‌లు సగటులో కొనసాగుతాయి. ఫిర్యాదుల వ్యవస్థకు, కమాండ్ సెంటర్‌కు ఇప్పటికే పంపిన ప్రతులు అక్కడే ఉంటాయి. సిటిజన్ పోర్టల్ ఖాతాకు ఏ మార్పూ ఉండదు.',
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
