import {account} from './account';
import {common} from './common';
import {dataManager} from './dataManager';
import {activity} from './activity';
import {entry} from './entry';
import {navigation} from './navigation';
import {onboarding} from './onboarding';
import {logging} from './logging';
import {forYou, geysers} from './geysers';
import {predictions} from './predictions';
import {problems} from './problems';
import {queue} from './queue';
import {crash} from './crash';
import {feedback} from './feedback';
import {linkPreview} from './linkPreview';
import {settings} from './settings';
import {webcam} from './webcam';

export const en = {
  webcam,
  settings,
  linkPreview,
  feedback,
  crash,
  account,
  common,
  dataManager,
  activity,
  entry,
  navigation,
  onboarding,
  logging,
  forYou,
  geysers,
  predictions,
  problems,
  queue,
};
