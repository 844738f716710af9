import type { ReactElement } from 'react';
import { ComplaintCard } from '../complaints/ComplaintCards';
import { useBinQuery } from './useBinQuery';

/** The user's complaint that prevents another on the bin with `code`. */
export function EarlierBinComplaint({ code }: { code: string }): ReactElement | null {
  const complaint = useBinQuery(code).data?.recentComplaint;
  return complaint ? <ComplaintCard complaint={complaint} /> : null;
}
