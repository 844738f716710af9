import { defineStrings } from '../defineStrings';

export const home = defineStrings(
  {
    greeting: 'Hello, {{name}}',
    reportDescription: 'Roads, lights, water, garbage and more',
    tellCity: 'Tell the city',
    complaintsDescription: 'Follow each step, or reopen',
  },
  {
    greeting: 'నమస్కారం, {{name}}',
    reportDescription: 'రోడ్లు, దీపాలు, నీరు, చెత్త, ఇంకా మరెన్నో',
    tellCity: 'నగరానికి తెలియజేయండి',
    complaintsDescription: 'ప్రతి దశను చూడండి, లేదా తిరిగి తెరవండి',
  },
);
