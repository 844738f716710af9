// The app and the server's public pages show this text. Update it with any change to what is collected, who sees it or
// how long it is kept. The Telugu is model-written.

export const PRIVACY_TOPICS = [
  'account',
  'complaints',
  'neighbours',
  'notifications',
  'sos',
  'location',
  'tax',
  'health',
  'toilets',
  'phone',
  'monitoring',
] as const;

export const PRIVACY_NOTICE = {
  en: {
    title: 'Privacy notice',
    intro: 'The city uses your details to provide the services in this app. The app has no advertising.',
    account: {
      title: 'Your account',
      text: 'We keep your name, username, email, mobile number, area and language. Your password is kept in a form that nobody can read. We ask the citizen portal whether a new username is free, and pass it your sign-in details if no account here has that username or email. You can correct your details in Profile.',
    },
    complaints: {
      title: 'Complaints and requests',
      text: 'Your name, mobile number, text and the location go to the city’s grievance system, to supervisors and to the officer in charge. Those officials also see your photos. We remove hidden details, such as GPS tags, from photos.',
    },
    neighbours: {
      title: 'What neighbours see',
      text: 'People in the locality see the photos, date and status of a sanitation complaint. Someone who reports a similar problem nearby may see a complaint’s type, locality, rough distance, dates and status. Other residents never see your name, mobile number or text.',
    },
    notifications: {
      title: 'Notifications and following',
      text: 'We keep your notifications for 90 days, and the list of complaints that you follow. Others see only how many people follow a complaint. If you turn alerts on, they pass through Expo and Google or Apple. They name the type of problem and its status, never you or what you wrote.',
    },
    sos: {
      title: 'SOS alerts',
      text: 'Your name, mobile number, location and the kind of emergency go to the city’s command centre and its operators. The backup SMS has the same details, and leaves your phone only if you send it.',
    },
    location: {
      title: 'Your location',
      text: 'The app reads your location only while you use it. We keep it with a complaint or an SOS alert, but not when you look for nearby places or air quality. Maps and directions come from Google or Apple, who learn which places you view.',
    },
    tax: {
      title: 'Tax accounts',
      text: 'We send an assessment number to the city’s tax system, and keep the ones that you save with the owner’s name and the latest bill. You pay on the city portal, so the app never sees card or bank details.',
    },
    health: {
      title: 'Health updates',
      text: 'Your age, symptoms and quarantine date, with earlier entries, are shown only to you and to authorised health officials, who also see who you are and how to reach you. Each time an official reads them, that is recorded.',
    },
    toilets: {
      title: 'Toilet ratings',
      text: 'A rating is kept with your account. Other residents see only totals and averages. Only officials read comments.',
    },
    phone: {
      title: 'On this phone',
      text: 'The app keeps your profile, what you last viewed and anything not yet sent, so that it works without internet. Signing out removes all of it.',
    },
    monitoring: {
      title: 'Crash reports and usage counts',
      text: 'To find faults, the app tells the city’s monitoring service how often each screen is opened and each kind of form is sent, where the app crashed, and the versions of the app and of Android or iOS. These reports never hold your name, location, anything you typed, or an ID for you or your phone. The service can see your internet address, as any website can. The health screens report nothing.',
      offText: 'This version of the app sends none.',
    },
    deletionTitle: 'If you delete your account',
  },
  te: {
    title: 'గోప్యతా ప్రకటన',
    intro: 'ఈ యాప్‌లోని సేవలు అందించడానికి నగరం మీ వివరాలను వాడుతుంది. యాప్‌లో వాణిజ్య ప్రకటనలు లేవు.',
    account: {
      title: 'మీ ఖాతా',
      text: 'మీ పేరు, యూజర్‌నేమ్, ఈమెయిల్, మొబైల్ నంబర్, ప్రాంతం, భాషను భద్రపరుస్తాం. పాస్‌వర్డ్‌ను ఎవరూ చదవలేని రూపంలో ఉంచుతాం. కొత్త యూజర్‌నేమ్ ఖాళీగా ఉందా అని సిటిజన్ పోర్టల్‌ను అడుగుతాం. మీరిచ్చిన యూజర్‌నేమ్ లేదా ఈమెయిల్‌తో ఇక్కడ ఖాతా లేకపోతే, సైన్ ఇన్ వివరాలను పోర్టల్‌కు పంపుతాం. మీ వివరాలను ప్రొఫైల్‌లో సరిచేసుకోవచ్చు.',
    },
    complaints: {
      title: 'ఫిర్యాదులు, అభ్యర్థనలు',
      text: 'మీ పేరు, మొబైల్ నంబర్, వివరణ, లొకేషన్ నగర ఫిర్యాదుల వ్యవస్థకు, పర్యవేక్షకులకు, బాధ్యత గల అధికారికి వెళ్తాయి. ఆ అధికారులు మీ ఫోటోలను కూడా చూస్తారు. ఫోటోల్లో దాగి ఉండే GPS వంటి వివరాలను తొలగిస్తాం.',
    },
    neighbours: {
      title: 'ఇరుగుపొరుగు వారికి కనిపించేవి',
      text: 'పారిశుధ్య ఫిర్యాదు ఫోటోలు, తేదీ, స్థితి ఆ ప్రాంతం వారికి కనిపిస్తాయి. దగ్గర్లో అలాంటి సమస్యే తెలిపేవారికి ఫిర్యాదు రకం, ప్రాంతం, సుమారు దూరం, తేదీలు, స్థితి కనిపించవచ్చు. మీ పేరు, మొబైల్ నంబర్, వివరణ ఇతర నివాసితులకు ఎప్పుడూ కనిపించవు.',
    },
    notifications: {
      title: 'నోటిఫికేషన్లు, అనుసరణ',
      text: 'మీ నోటిఫికేషన్లను 90 రోజులు ఉంచుతాం. మీరు అనుసరించే ఫిర్యాదుల జాబితానూ ఉంచుతాం. ఇతరులకు ఎంతమంది అనుసరిస్తున్నారో మాత్రమే కనిపిస్తుంది. అలర్ట్‌లు ఆన్ చేస్తే అవి Expo, Google లేదా Apple ద్వారా వస్తాయి. వాటిలో సమస్య రకం, స్థితి ఉంటాయి. మీ పేరు గానీ, మీరు రాసింది గానీ ఉండవు.',
    },
    sos: {
      title: 'SOS అలర్ట్‌లు',
      text: 'మీ పేరు, మొబైల్ నంబర్, లొకేషన్, అత్యవసర పరిస్థితి రకం నగర కమాండ్ సెంటర్‌కు, దాని ఆపరేటర్లకు వెళ్తాయి. బ్యాకప్ SMS లోనూ ఇవే ఉంటాయి. మీరు పంపితేనే అది వెళ్తుంది.',
    },
    location: {
      title: 'మీ లొకేషన్',
      text: 'మీరు యాప్ వాడుతున్నప్పుడే లొకేషన్ తీసుకుంటాం. ఫిర్యాదు లేదా SOS అలర్ట్‌తో దాన్ని భద్రపరుస్తాం. సమీప స్థలాలు, గాలి నాణ్యత చూసినప్పుడు భద్రపరచం. మ్యాప్‌లు, దారులు Google లేదా Apple నుండి వస్తాయి. మీరు చూసే స్థలాలు వారికి తెలుస్తాయి.',
    },
    tax: {
      title: 'పన్ను ఖాతాలు',
      text: 'అసెస్‌మెంట్ నంబర్‌ను నగర పన్ను వ్యవస్థకు పంపుతాం. మీరు సేవ్ చేసిన నంబర్లను యజమాని పేరు, తాజా బిల్లుతో భద్రపరుస్తాం. చెల్లింపు నగర పోర్టల్‌లో జరుగుతుంది కాబట్టి కార్డు, బ్యాంకు వివరాలు యాప్‌కు తెలియవు.',
    },
    health: {
      title: 'ఆరోగ్య వివరాలు',
      text: 'మీ వయస్సు, లక్షణాలు, క్వారంటైన్ తేదీ, పాత నమోదులు మీకు, అనుమతి ఉన్న ఆరోగ్య అధికారులకు మాత్రమే కనిపిస్తాయి. మీరెవరో, మిమ్మల్ని ఎలా సంప్రదించాలో కూడా వారికి కనిపిస్తుంది. అధికారి చూసిన ప్రతిసారీ అది నమోదవుతుంది.',
    },
    toilets: {
      title: 'టాయిలెట్ల రేటింగ్‌లు',
      text: 'రేటింగ్‌ను మీ ఖాతాతో భద్రపరుస్తాం. ఇతర నివాసితులకు మొత్తాలు, సగటులు మాత్రమే కనిపిస్తాయి. వ్యాఖ్యలను అధికారులే చదువుతారు.',
    },
    phone: {
      title: 'ఈ ఫోన్‌లో',
      text: 'ఇంటర్నెట్ లేకున్నా పని చేయడానికి మీ ప్రొఫైల్, చివరిగా చూసినవి, ఇంకా పంపనివి యాప్‌లో ఉంటాయి. సైన్ అవుట్ చేస్తే ఇవన్నీ తొలగిపోతాయి.',
    },
    monitoring: {
      title: 'క్రాష్ నివేదికలు, వాడుక లెక్కలు',
      text: 'లోపాలను కనుగొనడానికి, ఏ స్క్రీన్ ఎన్నిసార్లు తెరిచారో, ఏ రకం ఫారం ఎన్నిసార్లు పంపారో, యాప్ ఎక్కడ ఆగిపోయిందో, యాప్ వెర్షన్, Android లేదా iOS వెర్షన్ ఏదో నగర పర్యవేక్షణ సేవకు యాప్ తెలుపుతుంది. ఈ నివేదికల్లో మీ పేరు, లొకేషన్, మీరు టైప్ చేసినవి, మిమ్మల్ని లేదా మీ ఫోన్‌ను గుర్తించే ID ఎప్పుడూ ఉండవు. ఏ వెబ్‌సైట్‌కైనా కనిపించినట్లే మీ ఇంటర్నెట్ చిరునామా ఆ సేవకు కనిపిస్తుంది. ఆరోగ్య స్క్రీన్‌ల నుండి ఏ నివేదికా వెళ్లదు.',
      offText: 'యాప్ ఈ వెర్షన్ వీటిని పంపదు.',
    },
    deletionTitle: 'మీరు ఖాతాను తొలగిస్తే',
  },
} as const;

export const DELETION_SUMMARY = {
  en: {
    deletedTitle: 'What is deleted',
    deletedText:
      'Your profile, saved tax accounts, health updates and comments on toilets. You are signed out on every phone.',
    retainedTitle: 'What the city keeps',
    retainedText:
      'Your complaints and SOS alerts, with their text, photos and location, but without your name and mobile number. Star ratings stay in the averages. Copies already passed to the grievance system and the command centre stay there. A citizen portal account is not affected.',
  },
  te: {
    deletedTitle: 'తొలగిపోయేవి',
    deletedText: 'మీ ప్రొఫైల్, సేవ్ చేసిన పన్ను ఖాతాలు, ఆరోగ్య వివరాలు, టాయిలెట్లపై వ్యాఖ్యలు. అన్ని ఫోన్‌లలో మీరు సైన్ అవుట్ అవుతారు.',
    retainedTitle: 'నగరం వద్ద ఉండేవి',
    retainedText:
      'మీ ఫిర్యాదులు, SOS అలర్ట్‌లు వాటి వివరణ, ఫోటోలు, లొకేషన్‌తో ఉంటాయి; మీ పేరు, మొబైల్ నంబర్ ఉండవు. స్టార్ రేటింగ్‌లు సగటులో కొనసాగుతాయి. ఫిర్యాదుల వ్యవస్థకు, కమాండ్ సెంటర్‌కు ఇప్పటికే పంపిన ప్రతులు అక్కడే ఉంటాయి. సిటిజన్ పోర్టల్ ఖాతాకు ఏ మార్పూ ఉండదు.',
  },
} as const;
