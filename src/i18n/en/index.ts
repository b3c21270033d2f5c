import {backup} from './backup';
import {catchUp} from './catchUp';
import {common} from './common';
import {exportFiles} from './exportFiles';
import {home} from './home';
import {lineup} from './lineup';
import {live} from './live';
import {matchSetup} from './matchSetup';
import {playerReport} from './playerReport';
import {practice} from './practice';
import {rallyLog} from './rallyLog';
import {reports} from './reports';
import {roster} from './roster';
import {rosterImport} from './rosterImport';
import {season} from './season';
import {seasonReport} from './seasonReport';
import {sending} from './sending';
import {startup} from './startup';
import {statistics} from './statistics';
import {substitution} from './substitution';
import {timeout} from './timeout';
import {touches} from './touches';
import {volleyball} from './volleyball';

export const en = {
  backup,
  catchUp,
  common,
  exportFiles,
  home,
  lineup,
  live,
  matchSetup,
  playerReport,
  practice,
  rallyLog,
  reports,
  roster,
  rosterImport,
  season,
  seasonReport,
  sending,
  startup,
  statistics,
  substitution,
  timeout,
  touches,
  volleyball,
};
