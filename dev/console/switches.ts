import { ANALYZER_BEHAVIOURS } from '../standIns/cannedAnalyzer.ts';
import type { StandIns } from '../standIns/standIns.ts';
import { TILL_BEHAVIOURS } from '../standIns/testTill.ts';
import { html, type Html } from './html.ts';

/** What each stand-in can be told to do, with `POST /dev/<stand-in>?behaviour=…`. */
export const SWITCHES = { analyzer: ANALYZER_BEHAVIOURS, payments: TILL_BEHAVIOURS };

export const switchOf = (standIns: StandIns, name: keyof typeof SWITCHES): Html =>
  html`<form method="post" enctype="text/plain">
    <p>The stand-in will <strong>${standIns[name].behaviour}</strong>. Make it:</p>
    <p>
      ${SWITCHES[name].map(
        (behaviour) => html`<button formaction="/dev/${name}?behaviour=${behaviour}">${behaviour}</button> `,
      )}
    </p>
  </form>`;
