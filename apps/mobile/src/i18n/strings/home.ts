import { defineStrings } from '../defineStrings';

export const home = defineStrings(
  {
    greeting: 'Hello, {{name}}',
    offline: 'You are offline. You can still write a complaint.',
    loadFailed: 'Could not load the latest information.',
    tellCity: 'Tell the city',
    sanitation: 'Sanitation',
    scanBin: 'Scan bin',
    requests: 'Requests',
    accounts: 'Accounts',
    dashboard: 'Dashboard',
    contacts: 'Contacts',
    healthUpdate: 'Health update',
  },
  {
    greeting: 'నమస్కారం, {{name}}',
    offline: 'మీరు ఆఫ్‌లైన్‌లో ఉన్నారు. అయినా ఫిర్యాదు రాయవచ్చు.',
    loadFailed: 'తాజా సమాచారం లోడ్ కాలేదు.',
    tellCity: 'నగరానికి తెలియజేయండి',
    sanitation: 'పారిశుధ్యం',
    scanBin: 'బిన్ స్కాన్',
    requests: 'అభ్యర్థనలు',
    accounts: 'ఖాతాలు',
    dashboard: 'డాష్‌బోర్డ్',
    contacts: 'అధికారులు',
    healthUpdate: 'ఆరోగ్యం',
  },
);
