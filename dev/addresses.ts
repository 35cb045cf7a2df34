export const PROJECT_ID = 'demo-waystamp';
export const LOOPBACK_HOST = '127.0.0.1';

/** The ports of the stack at offset 0. Stacks whose offsets differ by 100 to 6,900 share none. */
export const DEFAULT_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  files: 8082,
  mailbox: 1080,
  smtp: 1025,
  // The Firebase CLI also opens these.
  hub: 4400,
  logging: 4402,
  eventarc: 4403,
  tasks: 4404,
  firestoreWebsocket: 4405,
};

export type Ports = typeof DEFAULT_PORTS;

export interface Addresses {
  host: string;
  portOffset: number;
  ports: Ports;
  appUrl: string;
  authUrl: string;
  firestoreUrl: string;
  /** A callable's URL is `${functionsUrl}/${name}`. */
  functionsUrl: string;
  filesUrl: string;
  mailboxUrl: string;
  smtpUrl: string;
}

/** Returns the addresses of one stack. In Node, `portOffset` defaults to WAYSTAMP_PORT_OFFSET. */
export function getAddresses(
  portOffset = Number(process.env.WAYSTAMP_PORT_OFFSET ?? 0),
  host = LOOPBACK_HOST,
): Addresses {
  const ports = Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]),
  ) as Ports;
  return {
    host,
    portOffset,
    ports,
    appUrl: `http://${host === LOOPBACK_HOST ? 'localhost' : host}:${ports.app}`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
    filesUrl: `http://${host}:${ports.files}`,
    // A phone never needs the mail catcher, so it stays on loopback.
    mailboxUrl: `http://localhost:${ports.mailbox}`,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
  };
}
