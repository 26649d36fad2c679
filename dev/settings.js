/** Settings for development and tests. The mail server is never called: the inbox stands in for it. */
export const DEV_SETTINGS = {
  JWT_SECRET: 'for-development-and-tests-only-never-for-production',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Pahiya <hello@pahiya.example>',
  OPERATOR_NAME: 'Pahiya development server',
  GRIEVANCE_CONTACT: 'grievance@pahiya.example',
  LOG_LEVEL: 'error',
};
