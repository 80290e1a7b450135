import { File } from 'expo-file-system';
import { useMemo } from 'react';
import { WebView } from 'react-native-webview';

import { html } from '../pdf/html';
import { GAP, SCREEN_PADDING, usePalette } from '../theme';

// The rate of a native scroll view on iOS. The default of the web view stops a fling sooner.
const NORMAL_DECELERATION_RATE = 0.998;

/** iOS lets a page show local images only if the page is itself a file. */
function writeViewerFile(pages, palette) {
  const imageStyle = `display: block; width: 100%; margin-bottom: ${GAP}px; border-radius: 6px; box-shadow: ${palette.shadow}`;
  const markup = html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6" />
    <body style="margin: ${SCREEN_PADDING}px; background: ${palette.page}">
      ${pages.map(({ uri, label }) => html`<img src="${uri}" alt="${label}" style="${imageStyle}" />`)}
    </body>`;
  const file = new File(new File(pages[0].uri).parentDirectory, 'index.html');
  file.write(markup.text);
  return file;
}

/** Scrolls and zooms `pages`, each `{uri, label}`, which are image files in one directory. */
export function PageViewer({ pages }) {
  const palette = usePalette();
  const file = useMemo(() => writeViewerFile(pages, palette), [pages, palette]);
  return (
    <WebView
      key={palette.page}
      source={{ uri: file.uri }}
      originWhitelist={['file://']}
      allowFileAccess
      allowingReadAccessToURL={file.parentDirectory.uri}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      decelerationRate={NORMAL_DECELERATION_RATE}
      setBuiltInZoomControls
      style={{ backgroundColor: palette.page }}
    />
  );
}
