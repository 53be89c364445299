import { DEMO_ACCOUNTS } from '../samples/accounts.ts';
import type { StandIns } from '../standIns/standIns.ts';
import { html, type Html } from './html.ts';
import { switchOf } from './switches.ts';

const SHOWN = 20;

const table = (rows: string[][], whenEmpty: string): Html =>
  rows.length === 0
    ? html`<p>${whenEmpty}</p>`
    : html`<table>
        ${rows.slice(0, SHOWN).map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </table>`;

export const consolePage = (standIns: StandIns, websiteUrl: string): Html =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta http-equiv="refresh" content="5" />
        <title>Dev console</title>
        <style>
          body {
            font:
              15px/1.5 system-ui,
              sans-serif;
            max-width: 760px;
            margin: 32px auto;
            padding: 0 16px;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          td {
            padding: 8px 16px 8px 0;
            border-top: 1px solid #8884;
          }
          button {
            font: inherit;
            padding: 8px 14px;
          }
        </style>
      </head>
      <body>
        <h1>Dev console</h1>
        <p>What the stand-ins received. The website is at <a href="${websiteUrl}">${websiteUrl}</a>.</p>
        <h2>Mail</h2>
        ${table(
          standIns.mailer.sent.map(({ to, subject }) => [to, subject]),
          'Sign-in codes will show here.',
        )}
        <h2>Demo accounts</h2>
        ${table(
          Object.values(DEMO_ACCOUNTS).map(({ email, purpose }) => [email, purpose]),
          '',
        )}
        <h2>Pushes</h2>
        ${table(
          standIns.notifier.sent.map(({ title, body, route }) => [title, body, route]),
          'None yet. Only the phone app registers for pushes.',
        )}
        <h2>AI</h2>
        ${switchOf(standIns, 'analyzer')}
        ${table(
          standIns.analyzer.asked.map(({ vehicle, mode, description }) => [vehicle.model, mode, description]),
          'No checks yet. With AI_BASE_URL and AI_MODEL set, they go to that model instead.',
        )}
        <h2>Payments</h2>
        ${switchOf(standIns, 'payments')}
      </body>
    </html>`;
