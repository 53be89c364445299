export { PublicDossierScreen as default } from '../../features/dossier/PublicDossierScreen';
