export const DEMO_ORG_CODE = 'harbor';
export const DEMO_PASSWORD = 'harbor-demo-password';

export const TEST_LOGINS = {
  employee: 'maya.chen',
  'new hire': 'ben.novak',
  manager: 'elin.berg',
  hr: 'hana.sato',
  finance: 'felix.brandt',
  admin: 'alex.morgan',
};
