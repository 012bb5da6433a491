import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS ignores the page's own @page margins, and Android ignores these.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export async function sharePdf({ html, fileName }) {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  // The printed file has a random name, which the recipient would see.
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
