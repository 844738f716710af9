import { toString as renderQrCode } from 'qrcode';
import type { Database } from '../src/database/connection';
import { selectBinPage } from '../src/features/bins/queries';

/** Returns an HTML page with the QR codes of the first bins, for a real phone to scan. */
export async function renderBinLabelsPage(database: Database): Promise<string> {
  const { items } = await selectBinPage(database, undefined);
  // `idKey` has only letters and digits, so it needs no escaping.
  const labels = await Promise.all(
    items.map(
      async ({ idKey, qrPayload }) => `<figure>${await renderQrCode(qrPayload, { type: 'svg' })}Bin ${idKey}</figure>`,
    ),
  );
  return `<!doctype html><title>Bin labels</title>
    <style>figure { display: inline-block; width: 220px; margin: 48px; font: bold 20px system-ui; text-align: center }</style>
    ${labels.join('')}`;
}
