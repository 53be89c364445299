import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, requiredText } from '../api/fields.ts';
import { language } from '../measures/languages.ts';
import { disclosure, dossier, vehiclePast } from './schemas.ts';

const ofVehicle = z.object({ vehicleId: id });
const ofLink = z.object({ token: requiredText(100) });
const visibility = z.enum(['show', 'hide']).default('show');

const publicLink = disclosure.extend({ url: z.string() });
export type PublicLink = z.infer<typeof publicLink>;

export const dossierErrors = defineErrors({
  dossier_too_long: [413, 'The history is too long for one PDF.'],
  no_public_link: [409, 'Publish the dossier first: the sheet carries its link.'],
});

export const getVehiclePast = endpoint({
  method: 'GET',
  path: '/vehicles/:vehicleId/past',
  summary: "Read a vehicle's changes of owner, and what was removed from its records",
  params: ofVehicle,
  response: vehiclePast,
});

export const downloadDossier = endpoint({
  method: 'GET',
  path: '/vehicles/:vehicleId/dossier.pdf',
  summary: "Download a vehicle's history dossier",
  params: ofVehicle,
  query: z.object({ language: language.default('en'), notes: visibility, costs: visibility }),
});

export const downloadSaleSheet = endpoint({
  method: 'GET',
  path: '/vehicles/:vehicleId/sale-sheet.pdf',
  summary: 'Download a for-sale sheet with the QR code of the public link',
  params: ofVehicle,
  query: z.object({ language: language.default('en') }),
});

export const getPublicLink = endpoint({
  method: 'GET',
  path: '/vehicles/:vehicleId/public-link',
  summary: "Read the public link to your vehicle's dossier, if it has one",
  params: ofVehicle,
  response: z.object({ link: publicLink.nullable() }),
});

export const publishDossier = endpoint({
  method: 'PUT',
  path: '/vehicles/:vehicleId/public-link',
  summary: 'Publish the dossier, or change what its link shows',
  params: ofVehicle,
  body: z.object({ showsNotes: z.boolean().default(false), showsCosts: z.boolean().default(false) }),
  response: publicLink,
});

export const unpublishDossier = endpoint({
  method: 'DELETE',
  path: '/vehicles/:vehicleId/public-link',
  summary: 'Revoke the public link for good',
  params: ofVehicle,
});

export const getPublicDossier = endpoint({
  method: 'GET',
  path: '/dossiers/:token',
  summary: 'Read a published dossier',
  public: true,
  params: ofLink,
  response: dossier.extend({ hasPhoto: z.boolean() }),
});

export const downloadPublicPhoto = endpoint({
  method: 'GET',
  path: '/dossiers/:token/photo',
  summary: "Download the photo of a published dossier's vehicle",
  public: true,
  params: ofLink,
});
