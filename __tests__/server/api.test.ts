import {describeOnPostgres} from '../support/postgres';
import {accountTests} from './api/account';
import {attemptTests} from './api/attempts';
import {batchTests} from './api/batch';
import {curationTests} from './api/curation';
import {entryTests} from './api/entries';
import {malformedInputTests} from './api/malformedInput';
import {partTests} from './api/parts';
import {rangeTests} from './api/range';
import {responseTests} from './api/responses';
import {signUpTests} from './api/signUp';
import {syncTests} from './api/sync';
import {upkeepTests} from './api/upkeep';
import {type Site, siteForTests} from './site';

function apiTests(site: Site) {
  describe('sign-up and sign-in', () => signUpTests(site));
  describe('attempt limits', () => attemptTests(site));
  describe('an account', () => accountTests(site));
  describe('entries', () => entryTests(site));
  describe('comments and reactions', () => responseTests(site));
  describe('batches and keys', () => batchTests(site));
  describe('/sync', () => syncTests(site));
  describe('/entries', () => rangeTests(site));
  describe('a page in parts', () => partTests(site));
  describe('curation', () => curationTests(site));
  describe('upkeep', () => upkeepTests(site));
  describe('malformed input', () => malformedInputTests(site));
}

describe('on SQLite', () => apiTests(siteForTests()));

describeOnPostgres('on PostgreSQL', newDatabaseUrl =>
  apiTests(siteForTests(async () => ({databaseUrl: await newDatabaseUrl()}))),
);
