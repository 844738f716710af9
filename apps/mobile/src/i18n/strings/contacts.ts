import { defineStrings } from '../defineStrings';

export const contacts = defineStrings(
  {
    search: 'Search by post or department',
    call: 'Call {{designation}}',
    email: 'Email {{designation}}',
    emailFailed: 'Could not open an email app. Please write to {{email}}.',
    loadFailed: 'Could not load contacts',
    emptyTitle: 'No contacts yet',
    emptyMessage: 'The city has not published its directory. Please check again later.',
    noMatchTitle: 'No contact found',
    noMatchMessage: 'Try another spelling, or a word such as water or health.',
  },
  {
    search: 'హోదా లేదా శాఖతో వెతకండి',
    call: '{{designation}}\u00a0కు కాల్ చేయండి',
    email: '{{designation}}\u00a0కు ఈమెయిల్ పంపండి',
    emailFailed: 'ఈమెయిల్ యాప్ తెరుచుకోలేదు. దయచేసి {{email}}\u00a0కు రాయండి.',
    loadFailed: 'అధికారుల వివరాలు లోడ్ కాలేదు',
    emptyTitle: 'ఇంకా వివరాలు లేవు',
    emptyMessage: 'నగరం అధికారుల జాబితాను ఇంకా ప్రచురించలేదు. దయచేసి తర్వాత చూడండి.',
    noMatchTitle: 'ఎవరూ దొరకలేదు',
    noMatchMessage: 'వేరే స్పెల్లింగ్‌తో, లేదా water, health వంటి ఇంగ్లీష్ పదంతో ప్రయత్నించండి.',
  },
);
