import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import shareFile from './shareFile';

// A4 in points. iOS takes its margins from here, and Android from the page's own @page rule.
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 48, left: 40 } };

const folder = () => new Directory(Paths.cache, 'printed');

export default {
  /** What `print` ends in: 'share' or 'print'. */
  outcome: 'share',

  /** Makes a PDF of an HTML document and offers it to other apps as `name`. */
  async print({ html, name }) {
    const { uri } = await printToFileAsync({ html, ...PAGE });
    folder().create({ idempotent: true });
    const pdf = new File(folder(), `${name}.pdf`);
    await new File(uri).move(pdf, { overwrite: true });
    await shareFile({ uri: pdf.uri, name: pdf.name, mimeType: 'application/pdf' });
  },

  /** The app that takes a PDF may read it long after it was shared, so PDFs are kept until this is called. */
  clear() {
    if (folder().exists) folder().delete();
  },
};
