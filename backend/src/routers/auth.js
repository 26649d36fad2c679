import { codeSchema, contactSchema, languageTag, userSchema } from '@pahiya/core/accounts';
import cookieParser from 'cookie-parser';
import { z } from 'zod';
import { endSession, refreshSession, SESSION_MS, startSession } from '../services/auth/sessions.js';
import { redeemCode, sendCode } from '../services/auth/signInCodes.js';

const cookie = z
  .enum(['app', 'console'])
  .optional()
  .describe('Browsers keep the refresh token in this HttpOnly cookie');
const refreshProof = z.object({ refreshToken: z.string().max(200).optional(), cookie });
const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string().optional(), user: userSchema });

const cookieName = (body) => `pahiya_${body.cookie}`;
const cookieOptions = (req) => ({ httpOnly: true, sameSite: 'strict', secure: req.secure, path: '/auth' });
const tokenOf = ({ body, req }) => String((body.cookie ? req.cookies[cookieName(body)] : body.refreshToken) ?? '');

function deliver({ refreshToken, ...session }, { body, req, res }) {
  if (!body.cookie) return { ...session, refreshToken };
  res.cookie(cookieName(body), refreshToken, { ...cookieOptions(req), maxAge: SESSION_MS });
  return session;
}

export default [
  {
    method: 'post',
    path: '/auth/otp',
    who: 'anyone',
    summary: 'Send a sign-in code',
    body: contactSchema({
      language: languageTag.optional().describe("Of the mail. Without one that we have: the account's, or English"),
    }),
    reply: z.object({ expiresInSeconds: z.int() }),
    handle: ({ ctx, body, req }) => sendCode(ctx, body, req.ip),
  },
  {
    method: 'post',
    path: '/auth/verify',
    who: 'anyone',
    summary: 'Sign in with a code, making the account if it is new',
    body: contactSchema({ code: codeSchema, cookie }),
    reply: signedIn,
    async handle(call) {
      const user = await redeemCode(call.ctx, call.body, call.req.ip);
      return deliver(await startSession(call.ctx, user), call);
    },
  },
  {
    method: 'post',
    path: '/auth/refresh',
    who: 'anyone',
    summary: 'Swap a refresh token for a new access token and its successor',
    before: () => [cookieParser()],
    body: refreshProof,
    reply: signedIn,
    handle: async (call) => deliver(await refreshSession(call.ctx, tokenOf(call)), call),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    who: 'anyone',
    summary: 'Sign out the device that holds a refresh token',
    before: () => [cookieParser()],
    body: refreshProof,
    async handle(call) {
      await endSession(call.ctx, tokenOf(call));
      if (call.body.cookie) call.res.clearCookie(cookieName(call.body), cookieOptions(call.req));
    },
  },
];
