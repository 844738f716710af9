import { PRIVACY_NOTICE } from '@civic/contract/phone';
import { defineStrings } from '../defineStrings';

export const privacy = defineStrings(PRIVACY_NOTICE.en, PRIVACY_NOTICE.te);
