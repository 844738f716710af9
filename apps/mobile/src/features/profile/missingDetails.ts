import type { User } from '@civic/contract/phone';

/** True for a citizen whose portal profile had no usable mobile number or area. */
export function hasMissingDetails({ mobile, areaId }: User): boolean {
  return mobile === null || areaId === null;
}
