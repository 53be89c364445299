export { OwnDossierScreen as default } from '../../../../../features/dossier/OwnDossierScreen';
