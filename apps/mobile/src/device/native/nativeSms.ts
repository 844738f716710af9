import { sendSMSAsync } from 'expo-sms';
import type { SmsService } from '../sms';

export const nativeSms: SmsService = {
  async openComposer(phoneNumber, text) {
    await sendSMSAsync(phoneNumber, text);
  },
};
