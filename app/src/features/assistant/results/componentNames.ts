import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

/** NHTSA's most frequent components, in a driver's words. */
const NAMES = new Map(
  Object.entries({
    'AIR BAGS': msg`Air bags`,
    'BACK OVER PREVENTION': msg`Reversing aids`,
    'ELECTRICAL SYSTEM': msg`Electrical system`,
    'ELECTRONIC STABILITY CONTROL (ESC)': msg`Stability control`,
    ENGINE: msg`Engine`,
    'ENGINE AND ENGINE COOLING': msg`Engine and cooling`,
    'EXTERIOR LIGHTING': msg`Exterior lights`,
    'FORWARD COLLISION AVOIDANCE': msg`Collision avoidance`,
    'FUEL SYSTEM, GASOLINE': msg`Petrol supply`,
    'FUEL/PROPULSION SYSTEM': msg`Fuel system`,
    'HYBRID PROPULSION SYSTEM': msg`Hybrid system`,
    'LANE DEPARTURE': msg`Lane keeping`,
    'LATCHES/LOCKS/LINKAGES': msg`Latches and locks`,
    'POWER TRAIN': msg`Gearbox and drivetrain`,
    'SEAT BELTS': msg`Seat belts`,
    SEATS: msg`Seats`,
    'SERVICE BRAKES': msg`Brakes`,
    'SERVICE BRAKES, HYDRAULIC': msg`Brake hydraulics`,
    STEERING: msg`Steering`,
    STRUCTURE: msg`Body and frame`,
    SUSPENSION: msg`Suspension`,
    TIRES: msg`Tyres`,
    'UNKNOWN OR OTHER': msg`Other`,
    'VEHICLE SPEED CONTROL': msg`Speed control`,
    VISIBILITY: msg`Glass and mirrors`,
    'VISIBILITY/WIPER': msg`Windscreen and wipers`,
    WHEELS: msg`Wheels`,
  }),
);

function levelName(level: string): string {
  const name = NAMES.get(level);
  return name ? i18n._(name) : level.charAt(0) + level.slice(1).toLowerCase();
}

/** Colons separate a component's levels, as in `STRUCTURE:BODY`. */
export const componentName = (component: string): string => component.split(':').map(levelName).join(' › ');
