/** Makes users' text safe inside an element or a quoted attribute. */
export { default as escapeHtml } from 'escape-html';
