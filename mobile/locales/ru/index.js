import adding from './adding';
import common from './common';
import map from './map';
import moderation from './moderation';
import profile from './profile';
import saved from './saved';
import search from './search';
import spot from './spot';
import sync from './sync';
import trip from './trip';
import trust from './trust';

export default { adding, common, map, moderation, profile, saved, search, spot, sync, trip, trust };
