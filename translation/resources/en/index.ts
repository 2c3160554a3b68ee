import {account} from './account';
import {common} from './common';
import {problems} from './problems';

export const en = {
  account,
  common,
  problems,
};
