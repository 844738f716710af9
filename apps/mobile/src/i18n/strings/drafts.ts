import { defineStrings } from '../defineStrings';

export const drafts = defineStrings(
  {
    waiting: 'Waiting to send',
    sending: 'Sending',
    refused: 'Not sent',
    sendsWhenOnline: 'Sends when you are back online',
    retriesSoon: 'We will try again shortly',
    sendingNow: 'On its way to the city',
    alreadyReceived: 'The city had already received this, so your changes were not sent.',
    sendNow: 'Send now',
    edit: 'Edit',
    delete: 'Delete',
    deleteTitle: 'Delete without sending?',
    deleteMessage: 'The text and photos will be removed from this phone.',
    confirmDelete: 'Yes, delete',
  },
  {
    waiting: 'పంపాల్సి ఉంది',
    sending: 'పంపుతున్నాం',
    refused: 'పంపబడలేదు',
    sendsWhenOnline: 'ఇంటర్నెట్ రాగానే వెళ్తుంది',
    retriesSoon: 'కాసేపట్లో మళ్లీ ప్రయత్నిస్తాం',
    sendingNow: 'నగరానికి వెళ్తోంది',
    alreadyReceived: 'ఇది అప్పటికే నగరానికి చేరింది, అందుకే మీ మార్పులు పంపబడలేదు.',
    sendNow: 'ఇప్పుడే పంపండి',
    edit: 'సవరించండి',
    delete: 'తొలగించండి',
    deleteTitle: 'పంపకుండానే తొలగించాలా?',
    deleteMessage: 'రాసిన వివరాలు, ఫోటోలు ఈ ఫోన్ నుండి తొలగిపోతాయి.',
    confirmDelete: 'అవును, తొలగించండి',
  },
);
