import { pickLanguage } from '@pahiya/core/languages';
import { z } from 'zod';
import { ApiError } from '../errors.js';

/** `render(call, language)` gives the HTML. If it is refused, `refused(language, body, problem)` gives that page. */
export const pageRoute = ({ render, refused, ...route }) => ({
  method: 'get',
  who: 'anyone',
  produces: 'text/html',
  query: z.object({ lang: z.string().optional().describe("A language's code, such as hi; the browser's by default") }),
  ...route,
  async handle(call) {
    const { query, body, req, res } = call;
    const language = pickLanguage(query.lang, ...req.acceptsLanguages());
    try {
      res.send(await render(call, language));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      res.status(error.status).send(refused(language, body, error.code));
    }
  },
});
