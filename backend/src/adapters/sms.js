import { z } from 'zod';
import { providerFault, requestSettings, sendTemplated } from './http/templatedRequest.js';

function compile(pattern, context) {
  try {
    return new RegExp(pattern);
  } catch {
    context.addIssue('must be a regular expression');
    return z.NEVER;
  }
}

const REQUEST = requestSettings('SMS');

/**
 * `sendCode({ phone, code })` resolves once the gateway has accepted the message. So does `sendNotice({ phone })`, which
 * says that the account's email or number has changed, and is absent unless its text is set.
 */
export default {
  name: 'sms',
  methods: ['sendCode'],
  optional: true,
  settings: {
    ...REQUEST,
    SMS_TEXT: z
      .string()
      .includes('{code}', 'must hold {code}')
      .default('{code} is your Pahiya sign-in code. It is valid for 10 minutes.'),
    SMS_SUCCESS_PATTERN: z.string().transform(compile).optional(),
    SMS_DAILY_LIMIT: z.coerce.number().int().min(1).default(5000),
    SMS_NOTICE_TEXT: z.string().optional(),
    SMS_NOTICE_URL: REQUEST.SMS_URL,
    SMS_NOTICE_BODY: REQUEST.SMS_BODY.unwrap().optional(),
  },
  together: ['SMS_URL', 'SMS_SUCCESS_PATTERN'],
  create(settings) {
    if (!settings.SMS_URL) return null;

    async function send(request, phone, values) {
      const numbers = { phone, phone91: phone.slice(1), phone10: phone.slice(3) };
      const reply = await sendTemplated(request, 'SMS', { ...values, ...numbers });
      if (!reply.ok) throw providerFault(`status${reply.status}`);
      // Several gateways report a failure with status 200.
      if (!settings.SMS_SUCCESS_PATTERN.test(reply.text)) throw providerFault('replyNotMatched');
    }

    // India's gateways carry only registered texts, each under its own template id, so the notice has its own request.
    const { SMS_NOTICE_TEXT, SMS_NOTICE_URL = settings.SMS_URL, SMS_NOTICE_BODY = settings.SMS_BODY } = settings;
    const noticeRequest = { ...settings, SMS_URL: SMS_NOTICE_URL, SMS_BODY: SMS_NOTICE_BODY };
    return {
      sendCode: ({ phone, code }) =>
        send(settings, phone, { code, text: settings.SMS_TEXT.replaceAll('{code}', code) }),
      sendNotice: SMS_NOTICE_TEXT && (({ phone }) => send(noticeRequest, phone, { text: SMS_NOTICE_TEXT })),
    };
  },
};
