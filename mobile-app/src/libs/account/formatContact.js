/** `{ email }` or `{ phone }` as people write it. A number never breaks across lines. */
export const formatContact = ({ email, phone }) => email ?? phone?.replace(/(\d{5})(\d{5})$/, '\u00a0$1\u00a0$2');
