import { randomUUID } from 'node:crypto';
import { createLocalPushGateway } from '@waystamp/dev/adapters/localPushGateway';
import { testPushGatewayContract } from './pushGatewayContract';

describe('the local PushGateway', () => {
  testPushGatewayContract(({ firestore }) => {
    const token = randomUUID();
    return createLocalPushGateway({ firestore, platform: 'ios', getToken: async () => token });
  });
});
