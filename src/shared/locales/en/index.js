import alarm from './alarm.json';
import applock from './applock.json';
import auth from './auth.json';
import calendar from './calendar.json';
import checkin from './checkin.json';
import coach from './coach.json';
import common from './common.json';
import experiments from './experiments.json';
import goals from './goals.json';
import health from './health.json';
import insights from './insights.json';
import journal from './journal.json';
import legal from './legal.json';
import memory from './memory.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import safety from './safety.json';
import settings from './settings.json';
import subscription from './subscription.json';
import suggestions from './suggestions.json';
import sync from './sync.json';

export const en = {
  alarm,
  applock,
  auth,
  calendar,
  checkin,
  coach,
  common,
  experiments,
  goals,
  health,
  insights,
  journal,
  legal,
  memory,
  notifications,
  onboarding,
  safety,
  settings,
  subscription,
  suggestions,
  sync,
};
