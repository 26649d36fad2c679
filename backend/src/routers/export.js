import { startExport } from '../services/export/export.js';

export default [
  {
    method: 'get',
    path: '/me/export',
    who: 'signedIn',
    summary: 'Everything of yours as one ZIP: JSON, CSVs, a GPX file for each trip, and photos. Needs Premium',
    produces: 'application/zip',
    async handle({ ctx, user, res }) {
      const { fileName, writeTo } = await startExport(ctx, user);
      await writeTo(res.attachment(fileName));
    },
  },
];
