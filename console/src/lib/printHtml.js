import regularFontUrl from '@fontsource/poppins/files/poppins-latin-400-normal.woff2';
import boldFontUrl from '@fontsource/poppins/files/poppins-latin-600-normal.woff2';

const FRAME_ID = 'print-frame';
const FONT_URLS = { 400: regularFontUrl, 600: boldFontUrl };

/** Opens the print dialog for a standalone `html` document. The frame stays until the next call. */
export async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    className: 'invisible fixed top-0 size-0',
    sandbox: 'allow-same-origin allow-modals',
    srcdoc: html,
  });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  const fonts = Object.entries(FONT_URLS).map(
    ([weight, url]) => new FontFace('Poppins', `url(${url})`, { weight }),
  );
  for (const font of fonts) frame.contentDocument.fonts.add(font);
  // The template falls back to a system font.
  await Promise.allSettled(fonts.map((font) => font.load()));
  frame.contentWindow.print();
}
