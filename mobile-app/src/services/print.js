import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import shareFile from './shareFile';

// A4 in points. iOS takes its margins from here, and Android from the page's own @page rule.
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 48, left: 40 } };

export default {
  /** What `print` ends in: 'share' or 'print'. */
  outcome: 'share',

  /** Makes a PDF of an HTML document and offers it to other apps as `name`. */
  async print({ html, name }) {
    const { uri } = await printToFileAsync({ html, ...PAGE });
    const pdf = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(pdf, { overwrite: true });
    await shareFile({ uri: pdf.uri, name: pdf.name, mimeType: 'application/pdf' });
  },
};
