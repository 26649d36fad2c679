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

/** `sendCode({ phone, code })` resolves once the gateway has accepted the message. */
export default {
  name: 'sms',
  methods: ['sendCode'],
  optional: true,
  settings: {
    ...requestSettings('SMS'),
    SMS_TEXT: z
      .string()
      .includes('{code}', 'must hold {code}')
      .default('{code} is your Pahiya sign-in code. It is valid for 10 minutes.'),
    SMS_SUCCESS_PATTERN: z.string().transform(compile).optional(),
  },
  together: ['SMS_URL', 'SMS_SUCCESS_PATTERN'],
  create(settings) {
    if (!settings.SMS_URL) return null;
    return {
      async sendCode({ phone, code }) {
        const text = settings.SMS_TEXT.replaceAll('{code}', code);
        const values = { code, text, phone, phone91: phone.slice(1), phone10: phone.slice(3) };
        const reply = await sendTemplated(settings, 'SMS', values);
        if (!reply.ok) throw providerFault(`status${reply.status}`);
        // Several gateways report a failure with status 200.
        if (!settings.SMS_SUCCESS_PATTERN.test(reply.text)) throw providerFault('replyNotMatched');
      },
    };
  },
};
