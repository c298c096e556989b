export const PROJECT_ID = 'demo-ahize';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  app: 8081,
  phoneBundler: 8082,
  panel: 4100,
  pbx: 4101,
  fileStore: 4102,
  analysis: 4103,
  imap: 4104,
  smtp: 4105,
} as const;
