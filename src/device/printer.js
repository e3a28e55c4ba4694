import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';

export const printer = {
  /** Returns the local uri of a bundled font, so that a document can embed it. */
  getFontUri: async (fontAsset) => {
    const [asset] = await Asset.loadAsync(fontAsset);
    return asset.localUri;
  },

  /** Renders `html` without margins and returns the uri of a PDF file in the cache directory. */
  printToFile: async (html, { widthPt, heightPt }) => {
    // Without textZoom, Android's WebView scales text by the system's font size setting.
    const file = await printToFileAsync({ html, width: widthPt, height: heightPt, textZoom: 100 });
    return file.uri;
  },
};
