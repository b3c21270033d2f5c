import {TEAMS} from 'types/rally';
import {translate} from 'i18n';

export const TEAM_OPTIONS = TEAMS.map(value => ({
  value,
  label: translate(`lineup.serve.teams.${value}`),
}));
