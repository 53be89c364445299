export { PublicLinkScreen as default } from '../../../../../features/dossier/link/PublicLinkScreen';
