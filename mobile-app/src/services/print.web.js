export default {
  outcome: 'print',

  /** Opens the browser's print dialog for an HTML document. "Save as PDF" there names the file after the tab. */
  async print({ html, name }) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1, title: name });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });

    const { title } = document;
    document.title = name;
    frame.contentWindow.print();

    // On phones print() returns while the dialog still reads the frame, so it stays until the owner is back.
    const back = new AbortController();
    function tidy() {
      back.abort();
      document.title = title;
      frame.remove();
    }
    for (const event of ['click', 'keydown']) {
      window.addEventListener(event, tidy, { capture: true, signal: back.signal });
    }
  },
};
