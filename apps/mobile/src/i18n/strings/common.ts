import { defineStrings } from '../defineStrings';

export const common = defineStrings(
  {
    back: 'Back',
    backToHome: 'Back to Home',
    cancel: 'Cancel',
    change: 'Change',
    close: 'Close',
    hidePassword: 'Hide password',
    language: 'Language',
    loading: 'Loading',
    noInternet: 'There is no internet. Check your connection and try again.',
    offline: 'You are offline. Last updated {{time}}.',
    openSettings: 'Open settings',
    refreshFailed: 'Could not refresh. Last updated {{time}}.',
    retry: 'Try again',
    showMore: 'Show more',
    showPassword: 'Show password',
    callFailed: 'Could not start the call. Please dial {{phoneNumber}}.',
  },
  {
    back: 'వెనుకకు',
    backToHome: 'హోమ్‌కు వెళ్లండి',
    cancel: 'రద్దు',
    change: 'మార్చండి',
    close: 'మూసివేయండి',
    hidePassword: 'పాస్‌వర్డ్ దాచండి',
    language: 'భాష',
    loading: 'లోడ్ అవుతోంది',
    noInternet: 'ఇంటర్నెట్ లేదు. కనెక్షన్ చూసుకుని మళ్లీ ప్రయత్నించండి.',
    offline: 'మీరు ఆఫ్‌లైన్‌లో ఉన్నారు. చివరి అప్‌డేట్: {{time}}.',
    openSettings: 'సెట్టింగ్స్ తెరవండి',
    refreshFailed: 'తాజా సమాచారం రాలేదు. చివరి అప్‌డేట్: {{time}}.',
    retry: 'మళ్లీ ప్రయత్నించండి',
    showMore: 'మరిన్ని చూపండి',
    showPassword: 'పాస్‌వర్డ్ చూపండి',
    callFailed: 'కాల్ ప్రారంభం కాలేదు. దయచేసి {{phoneNumber}} కు డయల్ చేయండి.',
  },
);

export const time = defineStrings(
  { justNow: 'Just now', yesterday: 'Yesterday', todayAt: '{{time}} today', tomorrowAt: '{{time}} tomorrow' },
  { justNow: 'ఇప్పుడే', yesterday: 'నిన్న', todayAt: 'ఈరోజు {{time}}', tomorrowAt: 'రేపు {{time}}' },
);

export const navigation = defineStrings(
  {
    home: 'Home',
    complaints: 'Complaints',
    profile: 'Profile',
    notFoundTitle: 'This page does not exist',
    notFoundMessage: 'The link may be old or incomplete.',
    crashTitle: 'Something went wrong',
    crashMessage: 'The app ran into a problem. Please try again.',
    emergencyCall: 'Emergency? Call {{phoneNumber}}',
  },
  {
    home: 'హోమ్',
    complaints: 'ఫిర్యాదులు',
    profile: 'ప్రొఫైల్',
    notFoundTitle: 'ఈ పేజీ లేదు',
    notFoundMessage: 'లింక్ పాతది లేదా అసంపూర్ణం కావచ్చు.',
    crashTitle: 'ఏదో పొరపాటు జరిగింది',
    crashMessage: 'యాప్‌లో సమస్య వచ్చింది. దయచేసి మళ్లీ ప్రయత్నించండి.',
    emergencyCall: 'అత్యవసరమా? {{phoneNumber}} కు కాల్ చేయండి',
  },
);
