import { defineStrings } from '../defineStrings';

export const notifications = defineStrings(
  {
    title: 'Notifications',
    titleWithUnread: 'Notifications, some unread',
    unread: 'New',
    failed: 'Could not load your notifications',
    emptyTitle: 'No notifications yet',
    emptyMessages: {
      citizen: 'Each time something happens to a complaint of yours, you will read it here.',
      official: 'New, reopened and escalated tasks appear here.',
    },
    offers: {
      citizen: { title: 'Know when it is fixed', message: 'Get an alert at each step.' },
      official: { title: 'Never miss a task', message: 'Get an alert when one is assigned or reopened.' },
    },
    turnOn: 'Turn on alerts',
    pushOff: 'Alerts are off on this phone.',
    channelName: 'Complaint updates',
  },
  {
    title: 'నోటిఫికేషన్లు',
    titleWithUnread: 'నోటిఫికేషన్లు, చదవనివి ఉన్నాయి',
    unread: 'కొత్తది',
    failed: 'నోటిఫికేషన్లు లోడ్ కాలేదు',
    emptyTitle: 'ఇంకా నోటిఫికేషన్లు లేవు',
    emptyMessages: {
      citizen: 'మీ ఫిర్యాదులో ఏ మార్పు జరిగినా ఇక్కడ కనిపిస్తుంది.',
      official: 'కొత్త పనులు, తిరిగి తెరిచినవి, మీ దృష్టికి తెచ్చినవి ఇక్కడ కనిపిస్తాయి.',
    },
    offers: {
      citizen: { title: 'బాగు కాగానే తెలుసుకోండి', message: 'ప్రతి దశలో అలర్ట్ పొందండి.' },
      official: { title: 'ఏ పనీ తప్పిపోదు', message: 'పని అప్పగించినా, తిరిగి తెరిచినా అలర్ట్ పొందండి.' },
    },
    turnOn: 'ఆన్ చేయండి',
    pushOff: 'ఈ ఫోన్‌లో అలర్ట్‌లు ఆఫ్‌లో ఉన్నాయి.',
    channelName: 'ఫిర్యాదుల సమాచారం',
  },
);
