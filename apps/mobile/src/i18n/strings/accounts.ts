import { defineStrings } from '../defineStrings';

export const welcome = defineStrings(
  {
    headline: 'Your city,\none tap away',
    reportTitle: 'Report a problem',
    reportDescription: 'And follow it until it is fixed',
    offlineTitle: 'No signal? No problem',
    offlineDescription: 'Your complaint sends itself later',
    reopenTitle: 'Have the last word',
    reopenDescription: 'Reopen a complaint that is not fixed',
  },
  {
    headline: 'మీ నగరం,\nమీ అరచేతిలో',
    reportTitle: 'సమస్యను తెలపండి',
    reportDescription: 'పరిష్కారం అయ్యే వరకు గమనించండి',
    offlineTitle: 'సిగ్నల్ లేకున్నా పర్వాలేదు',
    offlineDescription: 'మీ ఫిర్యాదు తర్వాత దానంతటదే వెళ్తుంది',
    reopenTitle: 'చివరి మాట మీదే',
    reopenDescription: 'బాగు కాకపోతే ఫిర్యాదును తిరిగి తెరవండి',
  },
);

export const accounts = defineStrings(
  {
    signIn: 'Sign in',
    signInTitle: 'Welcome back',
    signInIntro: 'You stay signed in until you sign out.',
    signInUnreachable: "Can't reach sign-in, try again",
    registerInstead: 'New here? Create an account',
    register: 'Register',
    registerIntro: 'Tell us once. We will not ask again when you report a problem.',
    createAccount: 'Create account',
    identifier: 'Username or email',
    name: 'Name',
    mobile: 'Mobile number',
    mobileHint: 'Officials call this number about your complaints.',
    email: 'Email',
    username: 'Username',
    usernameHint: '4 to 20 letters, digits or _.',
    password: 'Password',
    passwordHint: 'At least 8 characters, with a letter and a digit.',
    repeatPassword: 'Repeat password',
  },
  {
    signIn: 'సైన్ ఇన్',
    signInTitle: 'తిరిగి స్వాగతం',
    signInIntro: 'సైన్ అవుట్ చేసే వరకు ఈ ఫోన్‌లో సైన్ ఇన్ అయి ఉంటారు.',
    signInUnreachable: 'సైన్ ఇన్ అందుబాటులో లేదు, మళ్లీ ప్రయత్నించండి',
    registerInstead: 'కొత్తవారా? ఖాతా తెరవండి',
    register: 'నమోదు',
    registerIntro: 'ఒక్కసారి చెప్పండి. సమస్య తెలిపేటప్పుడు మళ్లీ అడగం.',
    createAccount: 'ఖాతా తెరవండి',
    identifier: 'యూజర్‌నేమ్ లేదా ఈమెయిల్',
    name: 'పేరు',
    mobile: 'మొబైల్ నంబర్',
    mobileHint: 'మీ ఫిర్యాదుల గురించి అధికారులు ఈ నంబర్‌కు కాల్ చేస్తారు.',
    email: 'ఈమెయిల్',
    username: 'యూజర్‌నేమ్',
    usernameHint: '4 నుండి 20 ఇంగ్లీష్ అక్షరాలు, అంకెలు లేదా _.',
    password: 'పాస్‌వర్డ్',
    passwordHint: 'ఒక అక్షరం, ఒక అంకెతో సహా కనీసం 8 అక్షరాలు.',
    repeatPassword: 'పాస్‌వర్డ్ మరోసారి',
  },
);

export const profile = defineStrings(
  {
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Your details will be removed from this phone. Everything that you have sent stays with the city.',
    confirmSignOut: 'Yes, sign out',
    unsentWarning_one: '{{count}} item has not been sent yet. Signing out deletes it.',
    unsentWarning_other: '{{count}} items have not been sent yet. Signing out deletes them.',
  },
  {
    signOut: 'సైన్ అవుట్',
    signOutTitle: 'సైన్ అవుట్ చేయాలా?',
    signOutMessage: 'మీ వివరాలు ఈ ఫోన్ నుండి తొలగిపోతాయి. మీరు పంపినవన్నీ నగరం వద్దే ఉంటాయి.',
    confirmSignOut: 'అవును, సైన్ అవుట్ చేయండి',
    unsentWarning_one: '{{count}} అంశం ఇంకా పంపబడలేదు. సైన్ అవుట్ చేస్తే అది తొలగిపోతుంది.',
    unsentWarning_other: '{{count}} అంశాలు ఇంకా పంపబడలేదు. సైన్ అవుట్ చేస్తే అవి తొలగిపోతాయి.',
  },
);
