import AsyncStorage from '@react-native-async-storage/async-storage';
import {getRandomValues} from 'expo-crypto';
import uuid from 'react-native-uuid';

import type {Ports} from '../ports';
import {createMemorySink} from '../telemetry/sinks';
import {claimStorage} from './claimStorage';
import {appBuild} from './deviceInfo';
import {keychain} from './keychain';
import {network} from './network';
import {serverUrl} from './serverUrl';
import {foreground, online} from './signals';
import {openSqlite} from './sqlite';

/** Left alone, the library draws on Math.random, which promises nothing across phones. */
function newId(): string {
  return uuid.v4({random: Array.from(getRandomValues(new Uint8Array(16)))});
}

/** Throws a `StartupError` where the reason is one that can be explained. */
export async function openDevicePorts(): Promise<Ports> {
  const address = serverUrl();
  await claimStorage();
  return {
    driver: await openSqlite(),
    keyValues: AsyncStorage,
    secrets: keychain,
    online,
    foreground,
    serverUrl: address,
    network,
    build: appBuild,
    telemetrySink: __DEV__ ? createMemorySink() : undefined,
    now: () => Date.now(),
    newId,
    random: () => Math.random(),
  };
}
