import {account} from './account';
import {common} from './common';
import {crew} from './crew';
import {curator} from './curator';
import {drill} from './drill';
import {errors} from './errors';
import {events} from './events';
import {files} from './files';
import {guides} from './guides';
import {home} from './home';
import {location} from './location';
import {maps} from './maps';
import {pings} from './pings';
import {places} from './places';
import {route} from './route';
import {search} from './search';
import {settings} from './settings';
import {share} from './share';
import {signIn} from './signIn';
import {spoken} from './spoken';
import {square} from './square';
import {sync} from './sync';

export const en = {
  account,
  common,
  crew,
  curator,
  drill,
  errors,
  events,
  files,
  guides,
  home,
  location,
  maps,
  pings,
  places,
  route,
  search,
  settings,
  share,
  signIn,
  spoken,
  square,
  sync,
};
