import type { Grid } from '../reading/grid.ts';
import { drivvo } from './drivvo.ts';
import type { Format } from './format.ts';
import { fuelio } from './fuelio.ts';
import { fuelly } from './fuelly.ts';
import { lubeLogger } from './lubeLogger.ts';
import { roadTrip } from './roadTrip.ts';
import { spritmonitor } from './spritmonitor.ts';

const APPS = [fuelio, roadTrip, drivvo, fuelly, spritmonitor, lubeLogger];
const spreadsheet: Format = { name: 'spreadsheet', recognises: () => true, layoutOf: () => ({}) };

export const formatOf = (grids: Grid[]): Format => APPS.find(({ recognises }) => grids.some(recognises)) ?? spreadsheet;
