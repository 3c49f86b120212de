import common from './common.json';
import verdict from './verdict.json';
import zone from './zone.json';
import locked from './locked.json';
import errors from './errors.json';
import map from './map.json';
import check from './check.json';
import trips from './trips.json';
import vehicles from './vehicles.json';
import credentials from './credentials.json';
import vehicleImport from './vehicleImport.json';
import fleet from './fleet.json';
import auth from './auth.json';
import contract from './contract.json';
import settings from './settings.json';
import members from './members.json';
import notSaved from './notSaved.json';
import about from './about.json';
import coverage from './coverage.json';
import alerts from './alerts.json';

export default {
  common,
  verdict,
  zone,
  locked,
  errors,
  map,
  check,
  trips,
  vehicles,
  credentials,
  vehicleImport,
  fleet,
  auth,
  contract,
  settings,
  members,
  notSaved,
  about,
  coverage,
  alerts,
};
