import { defineStrings } from '../defineStrings';

export const rating = defineStrings(
  {
    starCount_one: '{{count}} star',
    starCount_other: '{{count}} stars',
    workQuestion: 'How was the work?',
    handlingQuestion: 'How was this handled?',
    sending: 'Sending…',
    thanks: 'Thank you for your rating.',
    failed: 'Your rating was not sent.',
    byCitizen: 'The citizen rated this {{rating}} out of 5',
  },
  {
    starCount_one: '{{count}} స్టార్',
    starCount_other: '{{count}} స్టార్లు',
    workQuestion: 'పని ఎలా జరిగింది?',
    handlingQuestion: 'స్పందన ఎలా ఉంది?',
    sending: 'పంపుతున్నాం…',
    thanks: 'మీ రేటింగ్‌కు ధన్యవాదాలు.',
    failed: 'మీ రేటింగ్ వెళ్లలేదు.',
    byCitizen: 'ఫిర్యాదుదారు 5 కు {{rating}} రేటింగ్ ఇచ్చారు',
  },
);
