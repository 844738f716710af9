import { OFFICIALS } from '../callers';

export default {
  'GET /staff/imports/:dataset/template': ['editCityData'],
  'GET /staff/imports/:dataset/export': ['editCityData'],
  'POST /staff/imports/:dataset': ['editCityData'],
  'GET /staff/ward-boundaries': OFFICIALS,
  'POST /staff/ward-boundaries/preview': ['editCityData'],
  'PUT /staff/ward-boundaries': ['editCityData'],
  'DELETE /staff/ward-boundaries': ['editCityData'],
};
