export { SharedDossierScreen as default } from '../../../../features/dossier/SharedDossierScreen';
