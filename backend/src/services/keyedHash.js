import { createHmac } from 'node:crypto';

/** A hash that cannot be reversed by guessing without the server's secret. `purpose` keeps its uses apart. */
export const keyedHash = ({ settings }, purpose, value) =>
  createHmac('sha256', settings.JWT_SECRET).update(`${purpose}\n${value}`).digest('base64url');
